import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { group } from "d3-array";
import { getGoodCitizenProgress } from "@/features/training/goodCitizen";
import { groupSessionsByCommand, NO_COMMAND_LABEL } from "@/features/training/summarizeSessions";
import { getNameKey } from "@/utils/text";
import { selectEntryMonths, selectNameSuggestions } from "./entrySelectors";
import { selectRecords } from "./recordSelectors";

const getMonthCommands = weakMapMemoize((month) =>
  groupSessionsByCommand(month.entriesByType.training ?? []),
);

/** (state, dogId): { key, name, sessions } for each command, the most recently practised first, then the defaults. */
export const selectCommands = createSelector(
  [selectEntryMonths, (state, dogId) => selectNameSuggestions(state, dogId, "command")],
  (months, names) => {
    const monthCommandsByKey = group(
      months.flatMap((month) => getMonthCommands(month)),
      (command) => command.key,
    );
    const createCommand = (key, name) => ({
      key,
      name,
      sessions: (monthCommandsByKey.get(key) ?? []).flatMap((command) => command.sessions),
    });
    const commands = names.map((name) => createCommand(getNameKey(name), name));
    return monthCommandsByKey.has("") ? [...commands, createCommand("", NO_COMMAND_LABEL)] : commands;
  },
);

/** (state, dogId): the result of getGoodCitizenProgress. */
export const selectGoodCitizenProgress = createSelector(
  [(state, dogId) => selectRecords(state, dogId, "cgc")],
  getGoodCitizenProgress,
);
