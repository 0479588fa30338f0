import { MINUTE, toPlantTime } from '@work-permit/rules';
import usePlant from '../session/usePlant';
import useNow from '../sync/useNow';

export default function usePlantToday() {
  return toPlantTime(useNow(MINUTE), usePlant().utcOffsets).date;
}
