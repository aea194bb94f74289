import { useNavigation } from "@react-navigation/native";
import { PendingDot } from "@/components/sync/PendingDot";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { RECORD_KINDS } from "@/features/records/recordKinds";

/** A record's row with its collection's icon, its pending dot and an optional badge. It opens routeName. */
export function RecordRow({ collection, record, routeName, badge, ...rowProps }) {
  const navigation = useNavigation();
  const { icon, color } = RECORD_KINDS[collection];
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      hasChevron={!badge && !rowProps.controls}
      onPress={() => navigation.navigate(routeName, { recordId: record.id })}
      accessory={
        <>
          <PendingDot collection={collection} record={record} />
          {badge && <Badge {...badge} />}
        </>
      }
      {...rowProps}
    />
  );
}
