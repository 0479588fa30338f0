import { inWords } from '@work-permit/rules';
import gasTests from '../../api/gasTests';
import { joinParts } from '../../helpers/text';
import useServerQuery from '../../hooks/server/useServerQuery';
import useDebounced from '../../hooks/ui/useDebounced';
import Callout from '../Callout';

const lineOf = ({ number, typeName, locationName, headcount }) =>
  joinParts(number, typeName, locationName, headcount > 0 && `${headcount} inside`);

/** The work that these readings would stop or warn, or undefined until the server has said. */
export function useReachedWork(subject, readings) {
  const asked = JSON.stringify(readings);
  const settled = useDebounced(asked);
  const preview = useServerQuery(
    ['gas preview', subject, settled],
    () => gasTests.preview(subject, JSON.parse(settled)),
    {
      enabled: Boolean(settled),
      live: true,
    },
  );
  return settled === asked ? preview.data?.work : undefined;
}

/** What recording a test will do, said before it is recorded. */
export default function GasOutlook({ faults, work, placeName }) {
  const listed = (heading, stops) => {
    const lines = (work ?? []).filter((each) => each.stops === stops).map(lineOf);
    return lines.length > 0 ? [heading, ...lines] : [];
  };
  const lines = [
    ...(faults.length > 0
      ? [`Out of bounds: ${inWords(faults)}. Nobody may work at or inside ${placeName}.`]
      : []),
    ...listed('Recording it stops:', true),
    ...listed('It warns:', false),
  ];
  return (
    lines.length > 0 && (
      <Callout
        tone="danger"
        title={faults.length > 0 ? 'This test fails' : 'This passes, but not for stricter work'}
      >
        {lines.join('\n')}
      </Callout>
    )
  );
}
