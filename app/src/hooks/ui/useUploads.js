import { useEffect, useRef, useState } from 'react';

/** The files that are on their way to the server for one form. */
export default function useUploads() {
  const [progress, setProgress] = useState(null);
  const [awaited, setAwaited] = useState(false);
  const underWay = useRef(new Set());
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  /** `upload(report)` sends the file and puts it into the form, and reports the share that is sent. */
  async function track(name, upload) {
    setProgress({ name, share: 0 });
    const sending = upload((share) => setProgress({ name, share }));
    underWay.current.add(sending);
    try {
      await sending;
    } finally {
      underWay.current.delete(sending);
      if (underWay.current.size === 0) setProgress(null);
    }
  }

  /** Resolves to whether the form may be sent: every file has arrived, and nobody has left it meanwhile. */
  async function finish() {
    if (underWay.current.size === 0) return isOpen.current;
    setAwaited(true);
    const outcomes = await Promise.allSettled(underWay.current);
    setAwaited(false);
    return outcomes.every(({ status }) => status === 'fulfilled') && finish();
  }

  return { progress, awaited, track, finish };
}
