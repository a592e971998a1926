import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, renderAppWithFamily } from '../../support/renderApp';
import { createTestPhone } from '../../support/testPhone';

test('acceptance check 1: setup leads to Day 1 and an empty log', async () => {
  await renderApp(createTestPhone());

  await pressControl('Get started');
  await pressControl('3 years', 'radio');
  await pressControl('Continue');
  await pressControl('Finish setup');

  expect(await screen.findByText('Day 1 of 14')).toBeOnTheScreen();
  await pressControl('Log', 'tab');
  expect(
    await screen.findByText('No events yet — tap Pee or Poop on Today when it happens.'),
  ).toBeOnTheScreen();
});

test('acceptance check 2: one tap logs a pee at the current time and gives a star', async () => {
  await renderAppWithFamily();

  await pressControl('Pee');

  expect(screen.getByText('Pee logged')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rewards, 1 star' })).toBeOnTheScreen();
  await pressControl('Log', 'tab');
  expect(await screen.findAllByRole('button', { name: /^Pee, 3:00\sPM, Home$/ })).toHaveLength(1);
});

test('the More sheet logs a dry night', async () => {
  await renderAppWithFamily();
  await pressControl('More');
  await pressControl('Night dry');
  expect(screen.getByText('Dry night logged')).toBeOnTheScreen();
});
