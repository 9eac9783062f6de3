import type { Field } from '@cms/contract/fields';
import { aManifest, aSection } from '@test/fixtures';
import { renderInApp, signIn } from '@test/render';
import { stubServer } from '@test/server';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FieldInput } from './FieldInput';

const aField = (type: string, rest: Partial<Field> = {}): Field => ({
  key: 'value',
  label: 'Value',
  type,
  required: false,
  filterable: false,
  ...rest,
});

function show(field: Field, value: unknown) {
  const onChange = jest.fn();
  renderInApp(<FieldInput {...{ field, value, onChange }} sectionId="bookings-id" />);
  return onChange;
}

it('offers a keypad with a minus sign for a number, and leaves its text as typed', () => {
  const onChange = show(aField('number'), 0);
  const input = screen.getByDisplayValue('0');
  expect(input.props.keyboardType).toBe(Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric');
  fireEvent.changeText(input, '-12,');
  expect(onChange).toHaveBeenCalledWith('-12,');
});

it('lets a required yes-or-no be answered with No', () => {
  const onChange = show(aField('bool', { required: true }), null);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: 'No' }));
  expect(onChange).toHaveBeenCalledWith(false);
});

it('keeps the lines of a stored text, even in a field that would take one line', () => {
  show(aField('text', { required: true }), 'Via Roma 1\nComo');
  expect(screen.getByLabelText('Value').props.multiline).toBe(true);
});

it('reports an option as the schema spells it', () => {
  const onChange = show(aField('select', { options: ['pending', 'confirmed'] }), 'since removed');
  fireEvent.press(screen.getByRole('button', { name: 'Value: Since removed' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Confirmed' }));
  expect(onChange).toHaveBeenCalledWith('confirmed');
});

describe('a relation', () => {
  const relation = aField('relation', { relationSection: 'customers' });

  it('is searched for inside its sheet', async () => {
    await signIn(aManifest({ sections: [aSection({ key: 'customers', schema: [aField('text')] })] }));
    stubServer({
      'GET /sections/customers-id/records': ({ params }) => {
        const items = params.q === 'zoe' ? [{ id: 'zoe-id', values: { value: 'Zoë' } }] : [];
        return { items, total: items.length, page: 1 };
      },
    });
    const onChange = show(relation, null);

    fireEvent.press(screen.getByRole('button', { name: 'Value: not set' }));
    fireEvent.changeText(screen.getByLabelText('Search Customers'), ' zoe ');
    fireEvent.press(await screen.findByRole('radio', { name: 'Zoë' }, { timeout: 30_000 }));

    expect(onChange).toHaveBeenCalledWith('zoe-id');
  });

  it('asks nothing about a section that the user may not read', async () => {
    await signIn();
    const server = stubServer();
    show(relation, 'zoe-id');
    expect(await screen.findByText(/do not have access/)).toBeOnTheScreen();
    expect(server.requests.filter(({ route }) => route.includes('records'))).toEqual([]);
  });
});
