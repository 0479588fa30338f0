import { useNavigation } from '@react-navigation/native';
import { REGISTRAR_ROLES, hasRole } from '@work-permit/rules';
import { isNoAnswer } from '../../api/errors';
import { SUBJECTS } from '../../constants/imports';
import { plural } from '../../helpers/text';
import useImport from '../../hooks/imports/useImport';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import Body from '../Body';
import Button from '../Button';
import Callout from '../Callout';
import LoadingState from '../LoadingState';
import ChosenFile from './ChosenFile';
import ImportGuide from './ImportGuide';
import ImportReport from './ImportReport';

const changesIn = (report) => (report ? report.created + report.updated : 0);

function Verdict({ report, nouns }) {
  const isVerifiedAtOnce = hasRole(useCurrentUser(), ...REGISTRAR_ROLES);
  const { stored, errors, unchanged, qualifications } = report;
  if (stored) {
    return (
      <Callout tone="success" title={`${plural(changesIn(report), ...nouns)} imported`}>
        {qualifications > 0 &&
          `With ${plural(qualifications, 'qualification')}${isVerifiedAtOnce ? '' : ', which the plant must verify first'}.`}
      </Callout>
    );
  }
  if (errors.length > 0 || changesIn(report) > 0) return null;
  return (
    <Callout title="Nothing to import">
      {unchanged > 0
        ? 'Everything in this file is already stored.'
        : 'The file has headings, but no rows below them.'}
    </Callout>
  );
}

function MainAction({ importing, nouns }) {
  const navigation = useNavigation();
  const { report } = importing;
  if (report?.stored) return <Button icon="checkmark" label="Done" onPress={() => navigation.goBack()} />;
  if (!report) return <Button icon="folder-open" label="Choose a file" onPress={importing.choose} />;

  const { skipped } = report;
  return (
    <Button
      icon="cloud-upload"
      kind={skipped > 0 ? 'outlined' : 'filled'}
      label={
        skipped > 0
          ? `Skip ${plural(skipped, 'row')}, import the rest`
          : `Import ${plural(changesIn(report), ...nouns)}`
      }
      busy={importing.storing}
      onPress={importing.store}
    />
  );
}

/** `subject` is "locations" or "people". With a `companyId`, people join that company's roster. */
export default function ImportFlow({ subject, companyId }) {
  const importing = useImport(subject, companyId);
  const { file, checking, failure, report } = importing;
  const { nouns } = SUBJECTS[subject];
  const isRefused = Boolean(failure) && !failure.details?.needs;
  const hasNextStep = !file || report?.stored || changesIn(report) > 0;

  return (
    <Body footer={hasNextStep && <MainAction importing={importing} nouns={nouns} />}>
      {file && <ChosenFile importing={importing} />}
      {checking && <LoadingState />}
      {isRefused && (
        <Callout
          tone="danger"
          title="The file could not be read"
          action={isNoAnswer(failure) && { label: 'Try again', onPress: importing.retry }}
        >
          {failure.message}
        </Callout>
      )}
      {report && <Verdict report={report} nouns={nouns} />}
      {report && <ImportReport report={report} />}
      {(!file || isRefused) && <ImportGuide subject={subject} />}
    </Body>
  );
}
