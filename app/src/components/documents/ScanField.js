import { useState } from 'react';
import { scanOf } from '../../helpers/documents';
import FileField from '../files/FileField';

/** A document's photo or PDF. The form holds only its id. */
export default function ScanField({ form }) {
  const { value, onChange, error } = form.field('fileId');
  const [picked, setPicked] = useState(null);
  const change = ([file = null]) => {
    setPicked(file);
    onChange(file?.id ?? null);
  };
  const files = value ? [picked?.id === value ? picked : scanOf(form.record)] : [];
  return <FileField label="Scan" uploads={form.uploads} value={files} onChange={change} error={error} />;
}
