import { validateInputs } from '@saoek/engine';
import { createSingleFootingInputs } from '../../support/foundationInputs';

test.each([undefined, 0])('a footing without imported loads is refused when its dead axial load is %s', (axial) => {
  const inputs = createSingleFootingInputs({ loads: { dead: { axial }, live: {}, wind: {} } });
  expect(validateInputs('foundation', inputs).issues).toMatchObject([
    { path: 'footings.0.loads.dead.axial', key: 'noDeadLoad' },
  ]);
});
