import { screen } from '@testing-library/react-native';
import { createChange, createDie } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { fillFields, getControl, pressControls } from '../../test/userActions';

describe('new die', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControls('Add a die');
  });

  it('shows a limit under its field', async () => {
    await fillFields({ 'Nominal strokes': '500' });
    await pressControls('Save die');

    expect(
      screen.getByText('Enter 1,000 to 50,000,000 strokes.'),
    ).toBeOnTheScreen();
  });

  it('creates and selects a station without leaving the form', async () => {
    await pressControls(/^Station,/);
    await fillFields({ 'Station name': ' Heading ' });
    await pressControls('Add station');

    expect(getControl('Station, Heading')).toBeOnTheScreen();
  });

  it('prefills the wire hardness from the material', async () => {
    await pressControls(/^Wire material,/, /^A286 aged/);

    expect(screen.getByLabelText('Wire hardness')).toHaveDisplayValue('30');
  });

  it('takes a material as free text', async () => {
    await pressControls(/^Wire material,/);
    await fillFields({ 'Search or type a material': '23MnB4' });
    await pressControls('Use “23MnB4”');

    expect(getControl('Wire material, 23MnB4')).toBeOnTheScreen();
  });

  it('keeps typed values when leaving is cancelled', async () => {
    await fillFields({ Code: 'A1' });
    await pressControls('Back', 'Keep editing');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('A1');
  });

  it('leaves when discarding is confirmed', async () => {
    await fillFields({ Code: 'A1' });
    await pressControls('Back', 'Discard');

    expect(screen.getByText('No dies yet')).toBeOnTheScreen();
  });
});

describe('edit', () => {
  beforeEach(async () => {
    await renderApp({ dies: [createDie()], changes: [createChange()] });
    await pressControls(/^A1,/, 'Edit');
  });

  it('updates the combined factor while typing', async () => {
    await fillFields({ 'Working tonnage': '90,0' });

    expect(screen.getByText('×0.81')).toBeOnTheScreen();
  });

  it('warns about an overload', async () => {
    await fillFields({ 'Working tonnage': '121' });

    expect(screen.getByText('Overload')).toBeOnTheScreen();
  });

  it('locks the station of a die with a change', () => {
    expect(getControl('Station, Heading')).toBeDisabled();
  });
});
