import { useMutation } from '@tanstack/react-query';
import { ATTACHMENT_TYPES } from '@work-permit/rules';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import files from '../../api/files';
import { toastError } from '../../helpers/toast';
import pickFile, { MAX_FILE_SIZE } from '../../libs/pickFile';
import Button from '../Button';
import Field from '../Field';
import FileLink from './FileLink';

// A computer that can't open HEIC or Word files knows them only by their extensions.
const OFFERED = Object.entries(ATTACHMENT_TYPES).flatMap(([extension, mediaType]) =>
  Platform.OS === 'web' ? [mediaType, `.${extension}`] : [mediaType],
);

/** Up to `max` photos or documents, which `value` lists. Each becomes one of its form's `uploads` when it is picked. */
export default function FileField({ label, uploads, value, onChange, max = 1, error, hint }) {
  // The list may change while a file is on its way.
  const add = useRef(null);
  useEffect(() => {
    add.current = (file) => onChange([...value, file]);
  });

  const upload = (file) =>
    uploads.track(file.name, async (report) => {
      const stored = await files.upload(file, report);
      add.current(stored);
    });
  const uploading = useMutation({
    mutationFn: (pick) => pick.then((file) => file && upload(file)),
    onError: (failure) => toastError(`The file was not attached. ${failure.message}`),
  });
  const attach = () => uploading.mutate(pickFile(OFFERED));

  return (
    <Field
      label={label}
      error={uploading.error?.message ?? error}
      hint={hint ?? `A PDF, a Word document or a photo, up to ${MAX_FILE_SIZE}.`}
    >
      {value.map((file) => (
        <FileLink
          key={file.id}
          file={file}
          onRemove={() => onChange(value.filter(({ id }) => id !== file.id))}
        />
      ))}
      {value.length < max && (
        <Button
          small
          kind="outlined"
          icon="attach"
          label="Attach a file"
          busy={uploading.isPending}
          onPress={attach}
        />
      )}
    </Field>
  );
}
