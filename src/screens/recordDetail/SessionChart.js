import { format } from "date-fns/format";
import { useEffect, useState } from "react";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/LineChart";
import { Notice } from "../../components/Notice";
import { useRecords } from "../../hooks/useStores";

// Samples further apart than this fraction of the session, and than MIN_GAP_MS, were not recorded continuously.
const GAP_FRACTION = 0.03;
const MIN_GAP_MS = 2000;

export function SessionChart({ record }) {
  const readSamples = useRecords((state) => state.readSamples);
  const [samples, setSamples] = useState([]);
  const { startedAt, endedAt, min, max } = record.session;
  const durationMs = endedAt - startedAt;

  useEffect(() => {
    readSamples(record.id).then(setSamples, () => setSamples(null));
  }, [readSamples, record.id]);

  if (samples === null) return <Notice message="This session's chart couldn't be read." />;
  return (
    <Card title="Session">
      <LineChart
        label="Chart of the saved session"
        minHeight={180}
        samples={samples}
        timeRange={[0, durationMs]}
        valueRange={[min - 1, max + 1]}
        timeLabels={[startedAt, endedAt].map((timestampMs) => format(timestampMs, "HH:mm:ss"))}
        maxGap={Math.max(MIN_GAP_MS, durationMs * GAP_FRACTION)}
      />
    </Card>
  );
}
