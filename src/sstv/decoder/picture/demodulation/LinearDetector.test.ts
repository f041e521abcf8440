import { createBasebandTone } from '../../../../../test/signals/baseband';
import { measureRmsError } from '../../../../../test/signals/renderLines';
import { computeSum } from '../../../dsp/listMath';
import { BASEBAND_RATE } from '../../baseband';
import { LinearDetector } from './LinearDetector';

const LENGTH = 2000;

function detectTone(frequencyHz, noiseDeviation) {
  const detector = new LinearDetector(LENGTH);
  detector.detect(createBasebandTone(frequencyHz, LENGTH, noiseDeviation), createBasebandTone(frequencyHz, LENGTH), 0);
  return detector;
}

const convertToHz = (phaseStep) => (phaseStep * BASEBAND_RATE) / (2 * Math.PI);

it('measures the frequency of a clean tone', () => {
  expect(convertToHz(detectTone(2300, 0).phaseSteps[100])).toBeCloseTo(400);
});

it('cuts off a carrier far beyond white', () => {
  expect(convertToHz(detectTone(3000, 0).phaseSteps[100])).toBeLessThan(600);
});

it('slips no turn in noise as strong as the signal', () => {
  const totalPhase = computeSum(Array.from(detectTone(1900, Math.SQRT1_2).phaseSteps));

  expect(Math.abs(totalPhase)).toBeLessThan(Math.PI);
});

it('measures as much noise as the phase has', () => {
  const { phaseSteps, noiseSteps } = detectTone(1900, 0.2);

  expect(measureRmsError(noiseSteps, 0) / measureRmsError(phaseSteps, 0)).toBeCloseTo(1, 1);
});
