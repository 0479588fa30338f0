import sheets from '../../api/sheets';
import useServerQuery from '../../hooks/server/useServerQuery';
import Callout from '../Callout';

export default function LabelWarning() {
  const address = useServerQuery('label address', sheets.labelAddress).data;
  if (!address?.local) return null;
  return (
    <Callout tone="warning" icon="qr-code" title="Labels printed now won’t open on a phone">
      {`Their codes would hold ${address.origin}, which only the server’s own computer can reach. Set PUBLIC_URL on the server first.`}
    </Callout>
  );
}
