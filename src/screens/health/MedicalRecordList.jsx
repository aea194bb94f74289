import { sort } from "d3-array";
import { RecordRow } from "@/components/health/RecordRow";
import { PagedRowGroup } from "@/components/ui/PagedRowGroup";
import { useFormatter } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { joinDetails } from "@/utils/text";

export function MedicalRecordList({ records }) {
  const formatter = useFormatter();
  const renderRow = (record) => (
    <RecordRow
      key={record.id}
      collection="records"
      record={record}
      routeName={ROUTES.medicalRecord}
      title={record.title}
      subtitle={joinDetails([formatter.formatDate(record.date), record.notes])}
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
