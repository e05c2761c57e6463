import { tripOfTicket } from '@railticket/rules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { sampleTicket } from '../../../../test/ticket-samples';
import { i18n } from '../../../shared/texts/i18n';
import { OrderCard } from './order-card.component';

it('keeps an order of four tickets to a summary until the rider opens it', async () => {
  await i18n.changeLanguage('en');
  const ticket = sampleTicket(1, { priceYen: 330 });
  const forTrip = { ...tripOfTicket(ticket)!, returnOn: '2030-04-06' };
  render(
    <OrderCard
      folds
      selections={Array(4).fill({ ...ticket.selection, forTrip })}
      quotes={Array(4).fill(ticket)}
    />,
  );
  expect(screen.getByTestId('order')).toHaveTextContent(
    /Kōchi.⇄.Gomen.*Mon.1.Apr, back Sat.6.Apr.*1.adult.*¥1,320/,
  );
  expect(screen.queryByText('¥330')).toBeNull();
  fireEvent.press(screen.getByText('Details'));
  expect(screen.getAllByText('¥330')).toHaveLength(4);
});
