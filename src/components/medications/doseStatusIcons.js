export const DOSE_STATUS_ICONS = {
  due: { icon: "pill", iconColor: "medication" },
  missed: { icon: "clock-alert-outline", iconColor: "warning" },
  given: { icon: "check", iconColor: "walk" },
  skipped: { icon: "debug-step-over", iconColor: "note" },
  covered: { icon: "link-variant", iconColor: "note" },
};
