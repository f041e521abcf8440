import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import { useConfirm } from '@/context/ConfirmContext';
import { useToast } from '@/context/ToastContext';

import { advanceTime, pressButton, pressRole } from '../../../test/interactions';
import { renderComponent } from '../../../test/renderComponent';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ModePickerSheet } from './ModePickerSheet';
import { Slider } from './Slider';

describe('AppText', () => {
  it.each([
    { adjustsFontSizeToFit: false, lineHeight: 16 },
    { adjustsFontSizeToFit: true, lineHeight: undefined },
  ])(
    'with adjustsFontSizeToFit $adjustsFontSizeToFit gives nested text the line height $lineHeight',
    ({ adjustsFontSizeToFit, lineHeight }) => {
      renderComponent(
        <AppText variant="caption" adjustsFontSizeToFit={adjustsFontSizeToFit}>
          Signal <AppText variant="monoSmall">28</AppText>
        </AppText>,
      );

      expect(screen.getByText('28')).toHaveStyle({ lineHeight });
    },
  );
});

describe('Slider', () => {
  it.each([
    { actionName: 'increment', value: 0.5, step: undefined, expectedValue: 0.55 },
    { actionName: 'decrement', value: 0.5, step: 0.25, expectedValue: 0.25 },
    { actionName: 'increment', value: 0.9, step: 0.25, expectedValue: 1 },
  ])(
    'moves from $value to $expectedValue on a screen reader’s $actionName',
    ({ actionName, value, step, expectedValue }) => {
      const onValueChange = jest.fn();
      renderComponent(<Slider label="Scale" valueText="1×" value={value} step={step} onValueChange={onValueChange} />);

      fireEvent(screen.getByRole('adjustable', { name: 'Scale' }), 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(onValueChange).toHaveBeenCalledWith(expectedValue);
    },
  );
});

describe('Button', () => {
  it.each([
    { intervalMs: 150, expectedCallCount: 1 },
    { intervalMs: 500, expectedCallCount: 2 },
  ])('counts two taps $intervalMs ms apart as $expectedCallCount', async ({ intervalMs, expectedCallCount }) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Start" onPress={onPress} />);

    await pressButton('Start');
    await advanceTime(intervalMs);
    await pressButton('Start');

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('fires its haptic', async () => {
    const { haptics } = renderComponent(<Button label="Start" haptic="mediumImpact" onPress={jest.fn()} />);

    await pressButton('Start');

    expect(haptics.triggeredKinds).toEqual(['mediumImpact']);
  });
});

describe('BottomSheet', () => {
  it('closes on the back button', () => {
    const onClose = jest.fn();
    renderComponent(<BottomSheet isOpen onClose={onClose} />);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps its last content only until it has left', async () => {
    renderComponent(<BottomSheet isOpen onClose={jest.fn()} title="Complete" />);

    screen.rerender(<BottomSheet isOpen={false} onClose={jest.fn()} />);
    await advanceTime(199);
    expect(screen.getByText('Complete')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.queryByText('Complete')).toBeNull();
  });

  it.each([
    { isModal: true, expectedCount: 0 },
    { isModal: false, expectedCount: 1 },
  ])(
    'with isModal $isModal exposes $expectedCount controls below it to a screen reader',
    ({ isModal, expectedCount }) => {
      renderComponent(
        <>
          <Button label="Start" onPress={jest.fn()} />
          <BottomSheet isOpen isModal={isModal} onClose={jest.fn()} />
        </>,
      );

      expect(screen.queryAllByRole('button', { name: 'Start' })).toHaveLength(expectedCount);
    },
  );
});

describe('ModePickerSheet', () => {
  const renderPicker = (props) =>
    renderComponent(<ModePickerSheet isOpen title="Mode" selectedModeId="pd90" onClose={jest.fn()} {...props} />);

  it('checks the selected mode only', () => {
    renderPicker({ onSelectAuto: jest.fn() });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('PD 90');
  });

  it('has no Auto row without onSelectAuto', () => {
    renderPicker({});

    expect(screen.getAllByRole('radio')).toHaveLength(9);
  });

  it('reports the chosen mode', async () => {
    const onSelectMode = jest.fn();
    renderPicker({ onSelectMode });

    await pressRole('radio', 'Scottie S2');

    expect(onSelectMode).toHaveBeenCalledWith('scottie2');
  });
});

describe('useConfirm', () => {
  function AskButton({ onResponse }) {
    const confirm = useConfirm();
    const options = { title: 'Delete this session?', message: 'This cannot be undone.', confirmLabel: 'Delete' };
    return <Button label="Ask" onPress={() => confirm(options).then(onResponse)} />;
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Dismiss', false],
  ])('resolves %s to %s', async (buttonName, expectedResponse) => {
    const onResponse = jest.fn();
    renderComponent(<AskButton onResponse={onResponse} />);

    await pressButton('Ask');
    await pressButton(buttonName);

    expect(onResponse.mock.calls).toEqual([[expectedResponse]]);
  });
});

describe('Toast', () => {
  function ToastButton({ message }) {
    const { showToast } = useToast();
    return <Button label="Show" onPress={() => showToast(message)} />;
  }

  async function showErrorToast(action?) {
    renderComponent(<ToastButton message={{ kind: 'error', title: 'Not enough storage', action }} />);
    await pressButton('Show');
  }

  it('is announced to screen readers', async () => {
    await showErrorToast();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not enough storage');
  });

  it('leaves after 4 s', async () => {
    await showErrorToast();

    await advanceTime(4000);
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await advanceTime(200);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('runs its action', async () => {
    const onPress = jest.fn();
    await showErrorToast({ label: 'Retry', onPress });

    await pressButton('Retry');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
