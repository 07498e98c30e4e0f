import './port';
import { local } from '../../dev/local';
import { steererFor } from '../../dev/steer';

export { local };
export const steer = steererFor(local.standInsUrl);

export const answers = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );
