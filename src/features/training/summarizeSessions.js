import { groups, mean, sum } from "d3-array";
import { getLocalDate } from "@/features/time/calendar";
import { getNameKey, normalizeName } from "@/utils/text";

export const NO_COMMAND_LABEL = "No command";

function getSessionDurationMs(session) {
  return session.endAt === null ? 0 : session.endAt - session.startAt;
}

/** Sessions without a command share the key "". */
function getCommandKey(session) {
  return getNameKey(session.command ?? "");
}

export function summarizeSessions(sessions) {
  return {
    sessionCount: sessions.length,
    durationMs: sum(sessions, getSessionDurationMs),
    averageScore: mean(sessions, (session) => session.score) ?? null,
  };
}

/** Returns { key, name, sessions } per command among the entries. */
export function groupSessionsByCommand(entries) {
  return groups(
    entries.filter((entry) => entry.type === "training"),
    getCommandKey,
  ).map(([key, sessions]) => ({
    key,
    name: key ? normalizeName(sessions.at(-1).command) : NO_COMMAND_LABEL,
    sessions,
  }));
}

export function getRecentScores(sessions, count) {
  return sessions
    .map((session) => session.score)
    .filter(Boolean)
    .slice(-count);
}

export function describeLastPractice(sessions, { formatter, timeZone }) {
  if (sessions.length === 0) return "Not practised yet";
  return `Practised ${formatter.formatDatePhrase(getLocalDate(sessions.at(-1).startAt, timeZone))}`;
}
