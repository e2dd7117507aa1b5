import { LIMITS } from '#rules/limits';

export const status = {
  name: {
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
    completed: 'Completed',
    scheduled: 'Scheduled',
    in_progress: 'In Progress',
    out_for_delivery: 'Out for Delivery',
    delivered: 'Delivered',
    verified: 'Verified',
    flagged: 'Flagged',
    cancelled: 'Cancelled',
    missed: 'Missed',
    locked: 'Locked',
    waiting: 'Waiting to send',
  },
  cancelReason: {
    vendor_failed: 'Vendor could not deliver',
    shed_declined: 'Shed declined',
    other: 'Other reason',
    late_approval: 'Approved after this date',
    proof_rejected: 'Proof not accepted',
  },
  frequency: {
    daily: 'Daily',
    alternate: 'Alternate Days',
    weekly: 'Weekly',
    custom: 'Custom',
  },
  warning: {
    quantity_variance: `Quantity differs by more than ${LIMITS.variance * 100}%`,
    far_from_shed: `Photo taken over ${LIMITS.photoDistanceMetres} m from the shed`,
    reused_photo: 'Photo also used for another delivery',
    mocked_location: 'The phone reported a fake location',
    synced_late: 'Start reached the server after its day',
    late_code: 'Code entered after the delivery day',
  },
  role: {
    cowshed: 'Cow shed',
    supervisor: 'Supervisor',
    vendor: 'Vendor',
    admin: 'Administrator',
  },
  category: { green: 'Green fodder', dry: 'Dry fodder' },
};
