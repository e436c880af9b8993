import { ListGroup, ListRow } from "../../components/List";
import { listRecordRows } from "../../core/records/describeRecord";
import { useFormatOptions } from "../../hooks/useSettings";

export function RecordValues({ record }) {
  const rows = listRecordRows(record, useFormatOptions());
  return (
    <ListGroup>
      {rows.map(({ label, text }, index) => (
        <ListRow key={index} label={label} value={text} isEmphasized={index === 0} />
      ))}
    </ListGroup>
  );
}
