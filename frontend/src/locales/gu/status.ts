import { LIMITS } from '#rules/limits';
import type { status as en } from '../en/status';

export const status: typeof en = {
  name: {
    pending: 'મંજૂરી બાકી',
    approved: 'મંજૂર',
    rejected: 'નામંજૂર',
    withdrawn: 'પાછી ખેંચી',
    completed: 'પૂરી થઈ',
    scheduled: 'નક્કી થયેલ',
    in_progress: 'તૈયારી ચાલુ',
    out_for_delivery: 'રસ્તામાં',
    delivered: 'પહોંચી ગઈ',
    verified: 'ચકાસાયેલ',
    flagged: 'વાંધો',
    cancelled: 'રદ',
    missed: 'ચૂકી ગયા',
    locked: 'લૉક થયેલ',
    waiting: 'મોકલવાનું બાકી',
  },
  cancelReason: {
    vendor_failed: 'વિક્રેતા પહોંચાડી શક્યા નહીં',
    shed_declined: 'ગૌશાળાએ ના પાડી',
    other: 'બીજું કારણ',
    late_approval: 'આ તારીખ પછી મંજૂરી મળી',
    proof_rejected: 'પુરાવો માન્ય નથી',
  },
  frequency: {
    daily: 'દરરોજ',
    alternate: 'એકાંતરે',
    weekly: 'દર અઠવાડિયે',
    custom: 'પસંદ કરેલા વારે',
  },
  warning: {
    quantity_variance: `જથ્થામાં ${LIMITS.variance * 100}% થી વધુ ફરક છે`,
    far_from_shed: `ફોટો ગૌશાળાથી ${LIMITS.photoDistanceMetres} મીટરથી વધુ દૂર પાડ્યો છે`,
    reused_photo: 'આ ફોટો બીજી ડિલિવરીમાં પણ વપરાયો છે',
    mocked_location: 'ફોને નકલી લોકેશન બતાવ્યું છે',
    synced_late: 'શરૂ કર્યાની જાણ દિવસ વીત્યા પછી મળી',
    late_code: 'કોડ ડિલિવરીના દિવસ પછી નાખ્યો છે',
  },
  role: {
    cowshed: 'ગૌશાળા',
    supervisor: 'સુપરવાઇઝર',
    vendor: 'વિક્રેતા',
    admin: 'વ્યવસ્થાપક',
  },
  category: { green: 'લીલો ઘાસચારો', dry: 'સૂકો ઘાસચારો' },
};
