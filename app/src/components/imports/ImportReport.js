import { inWords } from '@work-permit/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { OUTCOME_LOOK } from '../../constants/imports';
import { joinParts, plural } from '../../helpers/text';
import useWide from '../../hooks/ui/useWide';
import Callout from '../Callout';
import FigureTile from '../FigureTile';
import ReportRows from './ReportRows';

const detailsOf = ({ outcome, details }) =>
  outcome === 'created' ? joinParts('New', ...details) : details.join('\n');

export default function ImportReport({ report }) {
  const { errors, changes, ignoredColumns, stored } = report;
  return (
    <>
      <View style={[styles.figures, { gap: useWide() ? space.md : 6 }]}>
        {Object.entries(OUTCOME_LOOK).map(([outcome, look]) => (
          <FigureTile key={outcome} {...look} value={report[outcome]} />
        ))}
        <FigureTile
          icon="alert-circle"
          tone={errors.length > 0 ? 'danger' : 'neutral'}
          label="Errors"
          value={errors.length}
        />
      </View>
      <ReportRows
        title={stored ? 'Skipped rows' : 'Rows to mend'}
        total={errors.length}
        rows={errors}
        present={({ row, message }) => ({
          icon: 'alert-circle',
          tone: 'danger',
          label: `Row ${row}`,
          description: message,
        })}
      />
      {!stored && ignoredColumns.length > 0 && (
        <Callout tone="warning" title={`${plural(ignoredColumns.length, 'column')} will be ignored`}>
          {inWords(ignoredColumns)}
        </Callout>
      )}
      <ReportRows
        title={stored ? 'Stored' : 'To be stored'}
        total={report.created + report.updated}
        rows={changes}
        present={(change) => ({
          ...OUTCOME_LOOK[change.outcome],
          label: change.name,
          description: detailsOf(change),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row' } });
