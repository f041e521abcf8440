import { FakeHaptics } from '../../test/fakes/FakeHaptics';
import { SuppressibleHaptics } from './SuppressibleHaptics';

it('drops haptics until every suppression is released', () => {
  const motor = new FakeHaptics();
  const haptics = new SuppressibleHaptics(motor);
  const releaseFirst = haptics.suppress();
  const releaseSecond = haptics.suppress();

  releaseFirst();
  haptics.trigger('selection');
  releaseSecond();
  haptics.trigger('success');

  expect(motor.triggeredKinds).toEqual(['success']);
});
