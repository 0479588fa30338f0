import { useState } from 'react';
import { scanOf } from '../../helpers/documents';
import FileField from '../files/FileField';

/** A document's photo or PDF. The form holds only its id. */
export default function ScanField({ document, onChange, error }) {
  const [files, setFiles] = useState(document?.fileId ? [scanOf(document)] : []);
  const change = (chosen) => {
    setFiles(chosen);
    onChange(chosen[0]?.id ?? null);
  };
  return <FileField label="Scan" value={files} onChange={change} error={error} />;
}
