// Quantities are whole thousandths of their unit.
//
// Requests and deliveries carry their shed's supervisor, so that a
// supervisor's lists are one index range. The two-column foreign key to the
// shed cascades, so the database itself keeps that copy true.

enum Frequency {
  daily
  alternate
  weekly
  custom
}

enum RequestStatus {
  pending
  approved
  rejected
  withdrawn
  completed
}

enum DeliveryStatus {
  scheduled
  in_progress
  out_for_delivery
  delivered
  verified
  flagged
  cancelled
}

enum CancelReason {
  vendor_failed
  shed_declined
  other
  late_approval
  proof_rejected
}

enum PhotoKind {
  fodder
  bill
  screenshot
}

model FodderRequest {
  id            String        @id @db.VarChar(26)
  shedId        String        @db.VarChar(26)
  supervisorId  String        @db.VarChar(26)
  fodderTypeId  String        @db.VarChar(26)
  quantityMilli Int
  unit          Unit
  frequency     Frequency
  /// Weekdays as digits: "15" is Monday and Friday.
  customDays    String        @db.VarChar(7)
  startDate     String        @db.Char(10)
  endDate       String        @db.Char(10)
  note          String        @db.VarChar(1000)
  status        RequestStatus
  version       Int
  rejectReason  String?       @db.VarChar(1000)
  vendorId      String?       @db.VarChar(26)
  decidedBy     String?       @db.VarChar(26)
  decidedAt     DateTime?
  createdAt     DateTime
  updatedAt     DateTime

  shed       Shed       @relation(fields: [shedId, supervisorId], references: [id, supervisorId], onUpdate: Cascade)
  fodderType FodderType @relation(fields: [fodderTypeId], references: [id])
  vendor     User?      @relation(fields: [vendorId], references: [id])
  deliveries Delivery[]
  events     Event[]

  @@index([shedId, supervisorId])
  @@index([shedId, id])
  @@index([shedId, status, id])
  @@index([supervisorId, id])
  @@index([supervisorId, status, id])
  @@index([status, id])
  @@index([fodderTypeId, status])
  @@index([vendorId])
  @@index([decidedAt, status, createdAt])
  @@index([supervisorId, decidedAt])
}

model Delivery {
  id              String         @id @db.VarChar(26)
  requestId       String         @db.VarChar(26)
  shedId          String         @db.VarChar(26)
  supervisorId    String         @db.VarChar(26)
  vendorId        String         @db.VarChar(26)
  fodderTypeId    String         @db.VarChar(26)
  scheduledDate   String         @db.Char(10)
  quantityMilli   Int
  unit            Unit
  status          DeliveryStatus
  /// Null once the delivery has arrived or is cancelled.
  otpHash         String?        @db.Char(64)
  otpAttempts     Int            @default(0)
  /// These two follow the shed until the delivery arrives or is cancelled.
  villageSetId    String         @db.VarChar(16)
  cattleCount     Int
  vehicleId       String?        @db.VarChar(26)
  regNumber       String?        @db.VarChar(40)
  driverName      String?        @db.VarChar(120)
  driverPhone     String?        @db.VarChar(13)
  departedAt      DateTime?
  fodderPhotoId   String?        @db.VarChar(26)
  billPhotoId     String?        @db.VarChar(26)
  receivedMilli   Int?
  acceptedMilli   Int?
  deliveredAt     DateTime?
  /// The day of the fodder photo, if its position raised no warning.
  trustedPhotoDay String?        @db.Char(10)
  /// See rules/warnings.ts.
  warningBits     Int            @default(0)
  /// See rules/delivery-facts.ts.
  factBits        Int            @default(0)
  firstReviewedAt DateTime?
  everFlagged     Boolean        @default(false)
  flagComment     String?        @db.VarChar(1000)
  verifiedBy      String?        @db.VarChar(26)
  verifiedAt      DateTime?
  cancelReason    CancelReason?
  cancelledAt     DateTime?

  request FodderRequest   @relation(fields: [requestId], references: [id])
  shed    Shed            @relation(fields: [shedId, supervisorId], references: [id, supervisorId], onUpdate: Cascade)
  vendor  User            @relation(fields: [vendorId], references: [id])
  code    DeliveryCode?
  photos  Photo[]
  points  LocationPoint[]

  @@unique([requestId, scheduledDate])
  @@index([shedId, supervisorId])
  @@index([shedId, scheduledDate])
  @@index([shedId, status, scheduledDate])
  @@index([supervisorId, scheduledDate])
  @@index([supervisorId, status, scheduledDate])
  @@index([vendorId, scheduledDate])
  @@index([vendorId, status, scheduledDate])
  @@index([status, scheduledDate])
  @@index([scheduledDate])
  @@index([villageSetId, scheduledDate])
  // Holds all that the programme's figures read, with alike deliveries side by side: they are summed with no sort.
  @@index([scheduledDate, status, unit, fodderTypeId, factBits, warningBits, quantityMilli, receivedMilli, acceptedMilli, deliveredAt, firstReviewedAt, villageSetId], map: "Delivery_figures_idx")
}

/// The shed's copy of a code, encrypted. It exists while the delivery is open.
model DeliveryCode {
  deliveryId String @id @db.VarChar(26)
  sealedCode String @db.VarChar(64)

  delivery Delivery @relation(fields: [deliveryId], references: [id])
}

model Photo {
  id         String    @id @db.VarChar(26)
  ownerId    String    @db.VarChar(26)
  deliveryId String?   @db.VarChar(26)
  kind       PhotoKind
  storageKey String    @unique @db.VarChar(64)
  /// SHA-256 of the file as uploaded.
  digest     String    @db.Char(64)
  lat        Float?
  lng        Float?
  mocked     Boolean   @default(false)
  takenAt    DateTime?
  createdAt  DateTime

  delivery Delivery? @relation(fields: [deliveryId], references: [id])

  @@index([deliveryId])
  @@index([digest])
}

model LocationPoint {
  deliveryId String   @db.VarChar(26)
  recordedAt DateTime
  vendorId   String   @db.VarChar(26)
  lat        Float
  lng        Float
  accuracy   Float

  delivery Delivery @relation(fields: [deliveryId], references: [id])

  @@id([deliveryId, recordedAt])
}

/// Only ever added to.
model Event {
  id         String    @id @db.VarChar(26)
  requestId  String    @db.VarChar(26)
  deliveryId String?   @db.VarChar(26)
  type       String    @db.VarChar(32)
  actorId    String    @db.VarChar(26)
  createdAt  DateTime
  /// The phone's time, for an action that was queued.
  occurredAt DateTime?
  reason     String?   @db.VarChar(32)
  comment    String?   @db.VarChar(1000)
  /// JSON: the values that the change set.
  detail     String?   @db.Text

  request FodderRequest @relation(fields: [requestId], references: [id])

  @@index([requestId, deliveryId])
}

model Notification {
  id        String   @id @db.VarChar(26)
  userId    String   @db.VarChar(26)
  /// A key of notifications/wording.ts, filled in from `facts` when read.
  template  String   @db.VarChar(32)
  refId     String   @db.VarChar(26)
  facts     String   @db.Text
  isRead    Boolean  @default(false)
  createdAt DateTime

  @@index([userId, id])
  @@index([userId, isRead])
}
