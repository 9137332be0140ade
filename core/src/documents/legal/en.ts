import {LINK_LIFE_DAYS} from '../../contract/statementLinks';
import {html} from '../print/html';
import {PANEL_ACCOUNT_PATH, type Wording} from './wording';

export const en: Wording = (facts, t) => {
  const {operator, hasGoogle, emailLink} = facts;
  const whoWeAre = operator.name
    ? `This Ustapad service is run by ${operator.name} (“we”).`
    : '“We” are the publisher who runs this Ustapad service, named on the app’s store page.';
  const contact = emailLink ?? 'the address on the app’s store page';
  const backups = operator.backupDays
    ? `Our backups of the database hold a deleted account for up to ${operator.backupDays} days. They are used only to recover from a failure.`
    : 'Any backup that we made of the database holds a deleted account until that backup is erased. Backups are used only to recover from a failure.';
  const endedSessions = `When a device is removed or an account is deleted, a hash of each device’s sign-in key is kept for ${facts.endedSessionDays} days, with the date and the reason, so that the device erases its copy when it next connects. It names no person or account.`;

  return {
    privacy: {
      intro: `Ustapad keeps a tradesperson’s customers, jobs and payments. ${whoWeAre} This policy covers the phone app and the web panel. We use your data only to provide them. There are no adverts, analytics or tracking, and nothing is sold.`,
      sections: [
        {
          title: 'What we store',
          points: [
            'Your account: your email address, when you registered, and hashes of your password and of the codes that we mail you.',
            hasGoogle &&
              'If you sign in with Google: your Google account’s id and email address, and nothing else from it.',
            'Your business: its name, phone, address, logo and settings, and the bank or payment details that you show to customers.',
            'Your book: customers’ names, phones, emails, addresses and notes, with their jobs, photos, payments, installments and visits, and your groups, tags and message templates. The server removes location data from photos.',
            'Your activity: what was changed or which reminder was opened, when, and on which device. A payment also names the device that took it.',
            'Your devices: the name of each one that is signed in, when it signed in and when it was last seen.',
            'For a statement link: which customer it is for, when it ends, and your time zone’s offset.',
            'To stop abuse: counts of recent attempts, such as sign-ins, under a hash of the IP address, email or account. Ustapad’s own logs hold no addresses or book data. The hosting provider or web server in front of it may log IP addresses.',
          ],
        },
        {
          title: 'On your device',
          points: [
            'Each signed-in phone or browser holds a copy of your book, so that it works offline. Signing out erases it. The web panel sets one cookie, which keeps you signed in.',
            'Contacts are read only when you import them. Only the people you choose are uploaded, as customers.',
            'The camera, photos and files are used only when you pick something. Reminders are made on the phone. You can take back any permission in the phone’s settings.',
            'The error log leaves your device only if you share it.',
          ],
        },
        {
          title: 'Who else sees it',
          points: [
            'Our hosting provider holds the database, and our mail provider gets your email address and the codes that we send you. They work for us, and must protect your data as this policy does.',
            hasGoogle &&
              'Google learns that you use Ustapad if you sign in with it. The web panel loads its Google button from Google, under Google’s privacy policy.',
            'We never contact your customers. Messages, documents and map searches go through the apps that you choose.',
            `Anyone who has a statement link sees that customer’s name, balance and entries, and your business and payment details. A link ends ${LINK_LIFE_DAYS} days after you last sent it, or when you stop it.`,
            'Data travels over HTTPS, but is not end-to-end encrypted: those who run the server can reach it. We hand it to an authority only where the law requires.',
          ],
        },
        {
          title: 'How long we keep it',
          points: [
            'Your account and your book are kept until you delete the account. That includes deleted customers and entries, so that you can bring them back.',
            'A photo that you remove is kept until the account needs its room or is deleted.',
            `A device is forgotten when it signs out, or after ${facts.idleDeviceDays} days without use. Counts of attempts are erased within a few hours.`,
            endedSessions,
            backups,
          ],
        },
        {
          title: 'Your choices',
          points: [
            `You can see and correct your book in the app. “${t('data.backup')}” gives you all of it, except the photos, in one file.`,
            `“${t('account.delete.action')}”, in the settings of the app or the web panel, erases the account and withdraws your consent.`,
            'You decide what you record about your customers, and we store it on your behalf. If you are in a tradesperson’s book, ask them first.',
            html`For a question about privacy, or to have data shown, corrected
            or erased, write to ${contact}. You may also complain to your data
            protection authority.`,
          ],
        },
      ],
    },
    deletion: {
      intro: `You can delete your Ustapad account yourself, with or without the app. It happens at once and cannot be undone, so make a backup first if you need your records. ${whoWeAre}`,
      sections: [
        {
          title: 'How to delete it',
          points: [
            html`Without the app:
              <a href="${PANEL_ACCOUNT_PATH}">sign in to your account page</a>,
              choose “${t('account.delete.action')}”, and confirm that it is
              you.`,
            `In the app: open “${t('common.tabs.settings')}”, then “${t('account.delete.action')}”.`,
            html`If you have lost your password, choose
            “${t('auth.forgotPassword')}” when you sign in. If you still cannot
            get in, write to ${contact} and ask us to delete the account.`,
          ],
        },
        {
          title: 'What is deleted',
          points: [
            'Your email address, your sign-in details and your list of devices.',
            'Your business details and your whole book, with its photos, activity and recently deleted entries. Statement links stop working.',
            'The copy on each signed-in device, when it next connects.',
          ],
        },
        {
          title: 'What is kept',
          points: [
            backups,
            endedSessions,
            'Files that you saved and messages that you sent stay where they are.',
          ],
        },
      ],
    },
  };
};
