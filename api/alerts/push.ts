import { and, eq, type SQL } from 'drizzle-orm';
import type { Expo, ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';
import { queueDelivery } from '../../db/alerts';
import type { Database } from '../../db/client';
import { queueJob } from '../../db/jobs';
import { pushDevices, sessions } from '../../db/schema/access';
import { sessionIsValid } from '../auth/sessions';
import type { Jobs } from '../jobs';
import { readAlert, type Alert } from './alert';

/** Expo advises asking for a receipt after 15 minutes, and keeps it for a day. */
const RECEIPT_CHECK = { delaySeconds: 15 * 60, maxAttempts: 10 };
const RESEND = { delaySeconds: 30 };

const messageTo = (pushToken: string, { title, body, event }: Alert): ExpoPushMessage => ({
  to: pushToken,
  title,
  body,
  data: { accountId: event.accountId, eventId: event.id },
  channelId: 'alerts',
  sound: 'default',
  priority: 'high',
  interruptionLevel: 'time-sensitive',
});

export function pushJobs(db: Database, expo: Expo): Jobs {
  async function devicesFor(alert: Alert | null, condition?: SQL) {
    if (!alert?.user.pushAlerts) return [];
    return db
      .select({ id: pushDevices.id, pushToken: pushDevices.pushToken })
      .from(pushDevices)
      .innerJoin(sessions, eq(sessions.id, pushDevices.sessionId))
      .where(and(eq(sessions.userId, alert.user.id), sessionIsValid, condition));
  }

  async function dropDeviceOrRetry({ details }: ExpoPushErrorReceipt, deviceId: string) {
    // Expo's own message quotes the push token.
    if (details?.error !== 'DeviceNotRegistered') throw new Error(`Expo refused a push: ${details?.error}`);
    await db.delete(pushDevices).where(eq(pushDevices.id, deviceId));
  }

  return {
    all_clear: ({ eventId }) => db.transaction((tx) => queueDelivery(tx, eventId)),

    async push_alerts({ eventId }) {
      const devices = await devicesFor(await readAlert(db, eventId));
      if (devices.length === 0) return;
      await db.transaction(async (tx) => {
        for (const { id } of devices) await queueJob(tx, 'push_alert', { eventId, deviceId: id });
      });
    },

    async push_alert({ eventId, deviceId }) {
      const alert = await readAlert(db, eventId);
      const [device] = await devicesFor(alert, eq(pushDevices.id, deviceId));
      if (!alert || !device) return;
      for (const ticket of await expo.sendPushNotificationsAsync([messageTo(device.pushToken, alert)])) {
        if (ticket.status === 'error') await dropDeviceOrRetry(ticket, deviceId);
        else await queueJob(db, 'push_receipt', { eventId, deviceId, ticketId: ticket.id }, RECEIPT_CHECK);
      }
    },

    async push_receipt({ eventId, deviceId, ticketId }) {
      const receipt = (await expo.getPushNotificationReceiptsAsync([ticketId]))[ticketId];
      if (!receipt) throw new Error('Expo has no receipt yet');
      if (receipt.status === 'ok') return;
      if (receipt.details?.error !== 'MessageRateExceeded') return dropDeviceOrRetry(receipt, deviceId);
      await queueJob(db, 'push_alert', { eventId, deviceId }, RESEND);
    },
  };
}
