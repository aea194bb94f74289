import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { group } from "d3-array";
import { getNameSuggestions } from "@/features/entries/getNameSuggestions";
import { getGoodCitizenProgress } from "@/features/training/goodCitizen";
import { groupSessionsByCommand, NO_COMMAND_LABEL } from "@/features/training/summarizeSessions";
import { getNameKey } from "@/utils/text";
import { selectEntryMonths } from "./entrySelectors";
import { selectRecords } from "./recordSelectors";

const getMonthCommands = weakMapMemoize((month) => groupSessionsByCommand(month.trainingSessions));

/** (state, dogId): { key, name, sessions } for each command, the most recently practised first, then the defaults. */
export const selectCommands = createSelector([selectEntryMonths], (months) => {
  const monthCommandsByKey = group(
    months.flatMap((month) => getMonthCommands(month)),
    (command) => command.key,
  );
  const createCommand = (key, name) => ({
    key,
    name,
    sessions: (monthCommandsByKey.get(key) ?? []).flatMap((command) => command.sessions),
  });
  const commands = getNameSuggestions(months, "command").map((name) => createCommand(getNameKey(name), name));
  return monthCommandsByKey.has("") ? [...commands, createCommand("", NO_COMMAND_LABEL)] : commands;
});

/** (state, dogId): the result of getGoodCitizenProgress. */
export const selectGoodCitizenProgress = createSelector(
  [(state, dogId) => selectRecords(state, dogId, "cgc")],
  getGoodCitizenProgress,
);
