import { sort } from "d3-array";
import { RecordRow } from "@/components/health/RecordRow";
import { PagedRowGroup } from "@/components/ui/PagedRowGroup";
import { useFormatter } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";

export function MedicalRecordList({ records }) {
  const formatter = useFormatter();
  const renderRow = (record) => (
    <RecordRow
      key={record.id}
      collection="records"
      record={record}
      routeName={ROUTES.medicalRecord}
      title={record.title}
      subtitle={formatter.formatDate(record.date)}
      detail={record.notes}
      detailColor="text"
    />
  );
  return (
    <PagedRowGroup
      label="Newest first"
      items={sort(records, (record) => record.date).reverse()}
      renderRow={renderRow}
    />
  );
}
