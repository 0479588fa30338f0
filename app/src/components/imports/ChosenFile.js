import { DATE_ORDERS, ENCODINGS } from '../../constants/imports';
import Button from '../Button';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import ChoiceField from '../ChoiceField';

/** The file, and the questions about it that the server will not answer by guessing. */
export default function ChosenFile({ importing }) {
  const { file, options, setOption, failure, report } = importing;
  const needs = failure?.details?.needs ?? report?.needs;
  const isOpen = !report?.stored;
  return (
    <Card
      title={file.name}
      subtitle={isOpen ? 'Not stored yet' : 'Imported'}
      right={
        <Button
          small
          kind="outlined"
          label="Another file"
          disabled={importing.storing}
          onPress={importing.choose}
        />
      }
    >
      {isOpen && (needs === 'encoding' || options.encoding) && (
        <ChoiceField
          label="Encoding"
          hint={report && 'Check that the accented letters below look right.'}
          error={needs === 'encoding' ? failure.message : undefined}
          options={ENCODINGS}
          value={options.encoding}
          onChange={(encoding) => setOption('encoding', encoding)}
        />
      )}
      {isOpen && (needs === 'dateOrder' || options.dateOrder) && (
        <ChipGroup
          label="In this file, a date like 03/04/2031 means"
          options={DATE_ORDERS}
          value={options.dateOrder}
          onChange={(order) => setOption('dateOrder', order)}
        />
      )}
    </Card>
  );
}
