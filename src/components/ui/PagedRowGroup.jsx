import { useState } from "react";
import { Button } from "./Button";
import { RowGroup } from "./RowGroup";

const PAGE_SIZE = 20;

/** A RowGroup that renders initialCount rows and offers more. It renders nothing for no items. */
export function PagedRowGroup({ label, items, renderRow, initialCount = PAGE_SIZE }) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;
  return (
    <RowGroup label={label}>
      {items.slice(0, visibleCount).map(renderRow)}
      {items.length > visibleCount && (
        <Button label="Show more" variant="text" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </RowGroup>
  );
}
