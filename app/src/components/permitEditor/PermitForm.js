import { hasRole, LIMITS } from '@work-permit/rules';
import useDraftFacts from '../../hooks/permits/useDraftFacts';
import usePermitForm from '../../hooks/permits/usePermitForm';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useDialogs from '../../hooks/ui/useDialogs';
import useWide from '../../hooks/ui/useWide';
import Body from '../Body';
import Callout from '../Callout';
import Columns from '../Columns';
import FileField from '../files/FileField';
import Conflicts from '../permit/Conflicts';
import TextField from '../TextField';
import CrewFields from './CrewFields';
import EditorFooter from './EditorFooter';
import FormSection from '../FormSection';
import LocationField from './LocationField';
import SafetyFields from './SafetyFields';
import TimeFields from './TimeFields';
import TypeField from './TypeField';

const MAY_BE_SAVED = 'Saving it got no answer, so it may be under Permits already.';

const DISCARD = {
  title: 'Discard what you typed?',
  message: 'It has not been saved, and cannot be brought back.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** An issuer's draft, or a contractor's request, which leaves hazards and precautions to the issuer. */
export default function PermitForm({ permit, original, saved, keptDraft }) {
  const isIssuer = hasRole(useCurrentUser(), 'issuer');
  const wide = useWide();
  const { confirm } = useDialogs();
  const form = usePermitForm({ permit, saved, isIssuer, keptDraft });
  const facts = useDraftFacts(form.values, permit?.id);
  const started = Boolean(permit?.startedAt);
  const noSigner = isIssuer && facts.problems.find(({ code }) => code === 'no_signer');

  const question = form.mayBeSaved ? { ...DISCARD, message: MAY_BE_SAVED } : DISCARD;
  const askToDiscard = async () => (await confirm(question)) && form.discard();

  const work = (
    <>
      <FormSection title="What and where">
        <TypeField form={form} facts={facts} />
        <LocationField form={form} place={facts.place} fixed={started} />
        <TextField
          multiline
          label="Description"
          placeholder="What will be done, and to which equipment"
          maxLength={LIMITS.description}
          {...form.field('description')}
        />
      </FormSection>
      <TimeFields form={form} facts={facts} />
      <Conflicts conflicts={facts.conflicts} />
    </>
  );
  const safeguards = (
    <>
      <CrewFields form={form} facts={facts} permit={permit} companyFixed={started || !isIssuer} />
      {noSigner && (
        <Callout tone="danger" icon="create" title="Nobody could sign this permit">
          {noSigner.message}
        </Callout>
      )}
      {isIssuer && <SafetyFields form={form} facts={facts} />}
      <FormSection title="Attachments">
        <FileField
          label={isIssuer ? 'Method statement, drawings or photos' : 'Method statement'}
          max={LIMITS.attachments}
          uploads={form.uploads}
          {...form.field('attachments')}
          error={form.errors.attachmentIds}
        />
      </FormSection>
    </>
  );

  return (
    <Body
      fluid={wide}
      locked={form.locked}
      footer={<EditorFooter form={form} facts={facts} isIssuer={isIssuer} permit={permit} />}
    >
      {form.restored && (
        <Callout
          icon="save"
          title="Picked up where you left off"
          action={{ label: 'Discard it', onPress: askToDiscard }}
        >
          {`What you typed earlier was kept on this device. ${form.mayBeSaved ? MAY_BE_SAVED : 'It has not been saved yet.'}`}
        </Callout>
      )}
      {original && (
        <Callout icon="copy" title={`Copied from ${original.number}`}>
          {isIssuer ? 'Check the times, and tick the precautions afresh.' : 'Check the times.'}
        </Callout>
      )}
      {permit?.stateReason && (
        <Callout tone="warning" icon="chatbubble-ellipses" title="Why this version is needed">
          {permit.stateReason}
        </Callout>
      )}
      <Columns left={work} right={safeguards} />
    </Body>
  );
}
