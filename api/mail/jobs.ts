import type { Database } from '../../db/client';
import { readAlert } from '../alerts/alert';
import { sendCode } from '../auth/codes';
import type { Jobs } from '../jobs';
import { alertLetter } from './letters';
import type { Mailer } from './mailer';

export const mailJobs = (db: Database, mailer: Mailer): Jobs => ({
  send_code: (request) => sendCode(db, mailer, request),

  async mail_alert({ eventId }) {
    const alert = await readAlert(db, eventId);
    // An unconfirmed address may be a stranger's.
    if (alert?.user.emailConfirmed && alert.user.emailAlerts) {
      await mailer.send(alert.user.email, alertLetter(alert));
    }
  },
});
