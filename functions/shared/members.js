const DEFAULT_DISPLAY_NAME = "Member";

function createMemberDocument({ dogId, user, role }) {
  const now = Date.now();
  const displayName = user.displayName?.slice(0, 40) ?? DEFAULT_DISPLAY_NAME;
  return { id: user.uid, dogId, userId: user.uid, role, displayName, joinedAt: now, updatedAt: now };
}

module.exports = { createMemberDocument };
