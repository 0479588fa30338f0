import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import sheets from '../../api/sheets';
import { IMPORTED_TYPES } from '../../constants/imports';
import { toastError } from '../../helpers/toast';
import pickFile from '../../libs/pickFile';
import useServerAction from '../server/useServerAction';

/** One file on its way in: chosen, previewed again whenever an option changes, and then stored. */
export default function useImport(subject, companyId) {
  const [result, setResult] = useState(null);
  const preview = useMutation({
    mutationFn: ({ file, options }) => sheets.preview(subject, file, { companyId, ...options }),
    gcTime: 0,
  });
  const { file, options } = preview.variables ?? {};
  const check = (request) => {
    setResult(null);
    preview.mutate({ file, options, ...request });
  };

  const storing = useServerAction(
    (seen) =>
      sheets.store(subject, file, { companyId, ...options }, seen).catch((failure) => {
        if (failure.code === 'stale') check();
        throw failure;
      }),
    { onSuccess: (answer) => setResult(answer) },
  );

  async function choose() {
    const chosen = await pickFile(IMPORTED_TYPES).catch(toastError);
    if (chosen?.bytes) check({ file: chosen, options: {} });
  }

  return {
    file,
    options,
    choose,
    setOption: (name, value) => check({ options: { ...options, [name]: value } }),
    retry: () => check(),
    checking: preview.isPending,
    failure: preview.error,
    report: result ?? preview.data,
    store: () => storing.run(preview.data),
    storing: storing.busy,
  };
}
