import { createLiveActivity, createWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';

import type { WidgetContent } from '../../services/widgetPublisher';
import { createDeliveryProps, createWidgetProps } from '../widgetProps';
import './DeliveryActivity';
import './NextOrderWidget';
import './TodayWidget';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(), createLiveActivity: jest.fn() }));
jest.mock('@expo/ui/swift-ui', () => ({}));

// Babel turns each layout into source text, which the widget extension evaluates with only
// @expo/ui's exports as globals. Evaluating it the same way catches any use of module scope.
const LAYOUT_SOURCES = new Map<string, unknown>([
  ...jest.mocked(createWidget).mock.calls,
  ...jest.mocked(createLiveActivity).mock.calls,
]);

const CONTENT: WidgetContent = {
  title: 'Today',
  count: '5',
  countLabel: 'orders to go',
  lateLabel: '1 late',
  nextTime: 'Next 10:30',
  nextOrder: '#12 · Thu Hà',
  nextAddress: '45 Lê Lợi',
  nextStatus: 'in_progress',
  nextStatusLabel: 'In progress',
  nextLink: 'posybook://order/order-12',
};

function evaluateLayout(name: string, props: object): Record<string, unknown> {
  const createNode = (type: string, nodeProps: object) => ({ type, ...nodeProps });
  const views = ['HStack', 'Image', 'Spacer', 'Text', 'VStack'].map((view) => [view, view]);
  const renderLayout = runInNewContext(`(${LAYOUT_SOURCES.get(name)})`, {
    ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
    ...Object.fromEntries(views),
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
  });
  return renderLayout(props, {});
}

function listTexts(node: unknown): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listTexts);
  return node && typeof node === 'object' && 'children' in node ? listTexts(node.children) : [];
}

test('the small widget shows the count and the next order', () => {
  expect(listTexts(evaluateLayout('TodayWidget', createWidgetProps(CONTENT)))).toEqual([
    'Today',
    '1 late',
    '5',
    'orders to go',
    'Next 10:30',
    '#12 · Thu Hà',
    'In progress',
  ]);
});

test('the small widget shows a message when there is nothing to count', () => {
  const content = {
    ...CONTENT,
    count: '',
    countLabel: 'No orders to go',
    lateLabel: '',
    nextTime: '',
  };

  expect(listTexts(evaluateLayout('TodayWidget', createWidgetProps(content)))).toEqual([
    'Today',
    'No orders to go',
  ]);
});

test('the Lock Screen widget shows the next order', () => {
  expect(listTexts(evaluateLayout('NextOrderWidget', createWidgetProps(CONTENT)))).toEqual([
    'Next 10:30',
    '#12 · Thu Hà',
    '45 Lê Lợi',
  ]);
});

test.each(['TodayWidget', 'NextOrderWidget'])('%s draws a placeholder without props', (name) => {
  expect(listTexts(evaluateLayout(name, {}))).toEqual(['Posybook']);
});

test.each(['banner', 'expandedBottom'])(
  'the live activity has the recipient and address in %s',
  (region) => {
    const props = createDeliveryProps({
      orderId: 'order-12',
      number: '#12',
      statusLabel: 'Delivering',
      dueTime: '10:30',
      recipient: 'Cô Lan',
      address: '45 Lê Lợi',
    });

    expect(listTexts(evaluateLayout('DeliveryActivity', props)[region])).toEqual(
      expect.arrayContaining(['Cô Lan', '45 Lê Lợi']),
    );
  },
);
