import { COLLECTIONS } from "@/features/records/collections";
import { recordSaved } from "@/store/actions";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
import { selectUserId } from "@/store/selectors/sessionSelectors";

/**
 * Creates a record, or merges `fields` into the record with the id fields.id. Saving a deleted record
 * restores it. Returns the saved record; storage and sync follow asynchronously.
 */
export function saveRecord({ dogId, collection, fields }) {
  return (dispatch, getState, { createId, getNow }) => {
    const state = getState();
    const storedRecord = fields.id ? selectStoredRecord(state, dogId, collection, fields.id) : null;
    const baseRecord = storedRecord ?? {
      dogId,
      [COLLECTIONS[collection].authorField]: selectUserId(state),
      updatedAt: 0,
    };
    const record = {
      ...baseRecord,
      deleted: false,
      ...fields,
      id: fields.id ?? createId(),
      updatedAt: Math.max(getNow(), baseRecord.updatedAt + 1),
    };
    dispatch(recordSaved({ dogId, collection, record }));
    return record;
  };
}

export function deleteRecord({ dogId, collection, id }) {
  return saveRecord({ dogId, collection, fields: { id, deleted: true } });
}

export function restoreRecord({ dogId, collection, id }) {
  return saveRecord({ dogId, collection, fields: { id } });
}
