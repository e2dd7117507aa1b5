// One outbox action of each kind.
const label = { shed: { name: 'Gopal shed' } };

export const actions = {
  request: (note = '') => ({
    kind: 'request',
    label: { fodder: { name: 'Bajra', nameGu: 'બાજરી' } },
    body: {
      fodderTypeId: 'bajra',
      quantity: 50,
      unit: 'kg',
      frequency: 'daily',
      startDate: '2027-01-07',
      endDate: '2027-01-09',
      note,
    },
  }),
  vehicle: (vehicleId = 'truck') => ({
    kind: 'vehicle',
    vehicleId,
    label: { regNumber: 'GJ01AB1234' },
  }),
  start: (deliveryId: string) => ({
    kind: 'status',
    status: 'in_progress',
    deliveryId,
    label,
  }),
  depart: (deliveryId: string) => ({
    ...actions.start(deliveryId),
    status: 'out_for_delivery',
  }),
  positions: (deliveryId: string, ...seconds: number[]) => ({
    kind: 'positions',
    deliveryId,
    label,
    points: seconds.map((second) => ({
      lat: 23,
      lng: 72,
      accuracy: 8,
      recordedAt: new Date(Date.UTC(2027, 0, 6, 5, 0, second)).toISOString(),
    })),
  }),
  photo: (deliveryId: string, file: string, kind = 'fodder') => ({
    kind: 'photo',
    deliveryId,
    label,
    file,
    body: { kind, lat: 23, lng: 72, takenAt: '2027-01-06T05:30:00.000Z' },
  }),
  feedback: (file?: string, message = 'It stays black') => ({
    kind: 'feedback',
    file,
    body: { kind: 'bug', subject: 'Camera', message, appVersion: '0.1.0' },
  }),
  reply: (message = 'હજી ચાલતું નથી') => ({
    kind: 'reply',
    feedbackId: 'report',
    body: { message },
    label: { subject: 'Camera' },
  }),
};
