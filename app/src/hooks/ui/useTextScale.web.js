import { browserTextScale } from '../../libs/enlarged';

export default () => browserTextScale;
