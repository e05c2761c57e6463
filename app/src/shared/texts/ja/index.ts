import { common } from './common.text';
import { disruption } from './disruption.text';
import { errors } from './errors.text';
import { fields } from './fields.text';
import { auth } from './auth.text';
import { home } from './home.text';
import { purchase } from './purchase.text';
import { discount } from './discount.text';
import { pass } from './pass.text';
import { payment } from './payment.text';
import { ticket } from './ticket.text';
import { link } from './link.text';
import { station } from './station.text';
import { settings } from './settings.text';

export const ja = {
  common,
  disruption,
  errors,
  fields,
  auth,
  home,
  purchase,
  discount,
  pass,
  payment,
  ticket,
  link,
  station,
  settings,
};
