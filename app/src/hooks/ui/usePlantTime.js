import { useMemo } from 'react';
import { plantTimeFormats } from '../../helpers/time';
import usePlant from '../session/usePlant';
import useNow from '../sync/useNow';

export default function usePlantTime() {
  const utcOffsets = usePlant()?.utcOffsets;
  const now = useNow(60_000);
  return useMemo(() => utcOffsets && plantTimeFormats(utcOffsets, now), [utcOffsets, now]);
}
