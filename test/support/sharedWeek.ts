import { createWork, FRIDAY, MONDAY, SUNDAY, TUESDAY } from './seeds';

/** The sender's week in "9. Share and import". */
export const SHARED_WEEK_SEED = {
  settings: { senderLabel: 'Corner Café' },
  employees: ['Ana', 'Tomás'],
  shifts: [
    createWork('Ana', MONDAY, '09:00-17:00'),
    createWork('Ana', TUESDAY, '09:00-17:00'),
    createWork('Tomás', MONDAY, '12:00-20:00'),
    createWork('Tomás', FRIDAY, '12:00-20:00', { status: 'pending' }),
    createWork('Tomás', SUNDAY, '22:00-06:00'),
  ],
};

export const SHARED_WEEK_LABELS = [
  'Ana, Monday 11 January, work, 09:00 to 17:00',
  'Ana, Tuesday 12 January, work, 09:00 to 17:00',
  'Tomás, Monday 11 January, work, 12:00 to 20:00',
  'Tomás, Friday 15 January, work, 12:00 to 20:00, pending',
  'Tomás, Sunday 17 January, work, 22:00 to 06:00',
];
