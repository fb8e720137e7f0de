import type { Session } from '../../src/session/session';
import { addRecords } from './addRecords';

const ITEMS = [
  { title: 'Bike share', username: 'rider-2041', password: 'spokes and saddles 41' },
  { title: 'City library', username: 'Card 88 210', password: 'bookworm1' },
  { title: 'Electricity', username: 'home@example.com', password: 'Qm4!rTz8&wLp2c' },
  { title: 'Home Wi-Fi', username: 'attic-5g', password: 'lantern-otter-quince' },
  {
    title: 'Mail',
    username: 'me@example.com',
    password: 'vK7#qe2Lx!9Rtm4$wa',
    url: 'mail.example.com',
    note: 'Spare codes are in the blue folder.',
  },
  { title: 'Pharmacy', username: 'me@example.com', password: 'h9$Wd2nB!x7e' },
  { title: 'Tax office', username: 'TX-55-0913', password: 'c3=Ry8@kVs5_Jq' },
];

export async function addSamplePasswords(session: Session): Promise<void> {
  await addRecords(
    session,
    ITEMS.map((item) => ({ type: 'password', url: '', note: '', ...item })),
  );
}
