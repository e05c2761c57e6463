import { typedEmail } from '@railticket/contract';
import { html } from 'hono/html';
import * as z from 'zod';
import { recordLook } from '../audit/audit.repository';
import type { Desk, Visit } from '../desk.type';
import { changeRoutes, type ChangeForm } from '../form/change.routes';
import { textField } from '../form/field.view';
import { FormError, found, idOf, parseForm } from '../form/form.util';
import { tellRider } from '../rider/rider-mail.service';
import { riderName, riderPath } from '../rider/rider-name.view';
import { commonText } from '../view/common.text';
import type { Fact } from '../view/parts.view';
import { accountText } from './account.text';

const { ja, en } = accountText;
const newAddress = z.object({ email: typedEmail });

export function accountRoutes(desk: Desk) {
  const { db, clock, accounts } = desk;

  async function riderOf(visit: Visit) {
    const { language, words } = visit;
    const user = found(await accounts.find(db, idOf(visit)));
    await recordLook(db, clock.now(), visit.clerk, user.id);
    const t = accountText[language];
    const about: Fact[] = [
      [commonText[language].rider, riderName(language, user)],
      [t.born, user.birthDate && words.date(user.birthDate)],
      [t.email, user.email],
    ];
    return { t, user, userId: user.id, about, back: riderPath(user.id) };
  }

  async function changeEmail(visit: Visit): Promise<ChangeForm> {
    const { t, user, userId, about, back } = await riderOf(visit);
    const { title, explanation, field, warning } = t.changeEmail;
    return {
      title,
      back,
      about,
      explanation,
      fields: form =>
        textField(form, {
          name: 'email',
          label: field,
          attributes: html`inputmode="email"`,
        }),
      async plan(fields) {
        const { email } = parseForm(newAddress, fields);
        if (await accounts.findByEmail(db, email)) {
          throw new FormError({
            email: email === user.email ? 'emailSame' : 'emailTaken',
          });
        }
        return {
          facts: [[field, html`<strong>${email}</strong>`]],
          warning,
          button: title,
          entry: { userId, detail: `${user.email} → ${email}` },
          run: ({ once }) =>
            once(async trx => {
              await accounts.setEmail(trx, userId, email);
              await tellRider(desk, trx, userId, {
                ja: ja.changeEmail.mail,
                en: en.changeEmail.mail,
              });
            }),
        };
      },
    };
  }

  async function allowMove(visit: Visit): Promise<ChangeForm> {
    const { t, userId, about, back } = await riderOf(visit);
    const { title, explanation } = t.allowMove;
    return {
      title,
      back,
      about,
      explanation,
      plan: () => ({
        button: title,
        entry: { userId },
        run: ({ once }) =>
          once(async trx => {
            await accounts.display.allowAnotherMove(trx, userId);
            await tellRider(desk, trx, userId, {
              ja: ja.allowMove.mail,
              en: en.allowMove.mail,
            });
          }),
      }),
    };
  }

  async function signOutPhone(visit: Visit): Promise<ChangeForm> {
    const { t, userId, about, back } = await riderOf(visit);
    const { title, gone, warning } = t.signOutPhone;
    const phone = (await accounts.phones.list(userId)).find(
      ({ id }) => id === visit.params.phone,
    );
    return {
      title,
      back,
      about: [
        ...about,
        [t.phone, phone?.name],
        [t.lastUsed, phone && visit.words.time(Date.parse(phone.lastUsedAt))],
      ],
      blocked: !phone && gone,
      plan() {
        const { id, name, displays } = found(phone);
        return {
          warning: displays && warning,
          button: title,
          entry: { userId, detail: name },
          run: ({ once }) =>
            once(async trx => {
              await accounts.phones.signOut(trx, userId, id);
              await tellRider(desk, trx, userId, {
                ja: ja.signOutPhone.mail(name),
                en: en.signOutPhone.mail(name),
              });
            }),
        };
      },
    };
  }

  const section = 'riders';
  return [
    ...changeRoutes(desk, {
      name: 'changeEmail',
      path: '/riders/:id/email',
      section,
      prepare: changeEmail,
    }),
    ...changeRoutes(desk, {
      name: 'allowMove',
      path: '/riders/:id/move',
      section,
      prepare: allowMove,
    }),
    ...changeRoutes(desk, {
      name: 'signOutPhone',
      path: '/riders/:id/phones/:phone/sign-out',
      section,
      prepare: signOutPhone,
    }),
  ];
}
