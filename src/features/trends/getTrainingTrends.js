import { sort } from "d3-array";
import { maskUnloggedDays } from "@/features/entries/groupEntriesByDay";
import { groupSessionsByCommand, summarizeSessions } from "@/features/training/summarizeSessions";

export function getTrainingTrends({ current: { entriesByDay } }) {
  const sessionsByDay = entriesByDay.map((entries) => entries.filter((entry) => entry.type === "training"));
  const allSessions = sessionsByDay.flat();
  const commands = groupSessionsByCommand(allSessions).map(({ name, sessions }) => ({
    name,
    ...summarizeSessions(sessions),
  }));
  return {
    ...summarizeSessions(allSessions),
    commands: sort(
      commands,
      (command) => -command.durationMs,
      (command) => -command.sessionCount,
    ),
    dailyDurationsMs: maskUnloggedDays(
      sessionsByDay.map((sessions) => summarizeSessions(sessions).durationMs),
      entriesByDay,
    ),
  };
}
