CREATE TABLE "FodderRequest" (
  "id" TEXT NOT NULL,
  "shedId" TEXT NOT NULL,
  "supervisorId" TEXT NOT NULL,
  "fodderTypeId" TEXT NOT NULL,
  "quantityMilli" INTEGER NOT NULL,
  "unit" TEXT NOT NULL,
  "frequency" TEXT NOT NULL,
  "customDays" TEXT NOT NULL,
  "startDate" TEXT NOT NULL,
  "endDate" TEXT NOT NULL,
  "note" TEXT NOT NULL,
  "status" TEXT NOT NULL,
  "version" INTEGER NOT NULL,
  "rejectReason" TEXT,
  "vendorId" TEXT,
  "decidedBy" TEXT,
  "decidedAt" DATETIME,
  "createdAt" DATETIME NOT NULL,
  "updatedAt" DATETIME NOT NULL,
  PRIMARY KEY ("id"),
  CONSTRAINT "FodderRequest_shedId_supervisorId_fkey" FOREIGN KEY ("shedId", "supervisorId") REFERENCES "Shed" ("id", "supervisorId") ON DELETE RESTRICT ON UPDATE CASCADE,
  CONSTRAINT "FodderRequest_fodderTypeId_fkey" FOREIGN KEY ("fodderTypeId") REFERENCES "FodderType" ("id") ON DELETE RESTRICT ON UPDATE CASCADE,
  CONSTRAINT "FodderRequest_vendorId_fkey" FOREIGN KEY ("vendorId") REFERENCES "User" ("id") ON DELETE SET NULL ON UPDATE CASCADE
);
CREATE INDEX "FodderRequest_shedId_supervisorId_idx" ON "FodderRequest" ("shedId", "supervisorId");
CREATE INDEX "FodderRequest_shedId_id_idx" ON "FodderRequest" ("shedId", "id");
CREATE INDEX "FodderRequest_shedId_status_id_idx" ON "FodderRequest" ("shedId", "status", "id");
CREATE INDEX "FodderRequest_supervisorId_id_idx" ON "FodderRequest" ("supervisorId", "id");
CREATE INDEX "FodderRequest_supervisorId_status_id_idx" ON "FodderRequest" ("supervisorId", "status", "id");
CREATE INDEX "FodderRequest_status_id_idx" ON "FodderRequest" ("status", "id");
CREATE INDEX "FodderRequest_fodderTypeId_status_idx" ON "FodderRequest" ("fodderTypeId", "status");
CREATE INDEX "FodderRequest_vendorId_idx" ON "FodderRequest" ("vendorId");
CREATE INDEX "FodderRequest_decidedAt_status_createdAt_idx" ON "FodderRequest" ("decidedAt", "status", "createdAt");
CREATE INDEX "FodderRequest_supervisorId_decidedAt_idx" ON "FodderRequest" ("supervisorId", "decidedAt");

CREATE TABLE "Delivery" (
  "id" TEXT NOT NULL,
  "requestId" TEXT NOT NULL,
  "shedId" TEXT NOT NULL,
  "supervisorId" TEXT NOT NULL,
  "vendorId" TEXT NOT NULL,
  "fodderTypeId" TEXT NOT NULL,
  "scheduledDate" TEXT NOT NULL,
  "quantityMilli" INTEGER NOT NULL,
  "unit" TEXT NOT NULL,
  "status" TEXT NOT NULL,
  "otpHash" TEXT,
  "otpAttempts" INTEGER NOT NULL DEFAULT 0,
  "villageSetId" TEXT NOT NULL,
  "cattleCount" INTEGER NOT NULL,
  "vehicleId" TEXT,
  "regNumber" TEXT,
  "driverName" TEXT,
  "driverPhone" TEXT,
  "departedAt" DATETIME,
  "fodderPhotoId" TEXT,
  "billPhotoId" TEXT,
  "receivedMilli" INTEGER,
  "acceptedMilli" INTEGER,
  "deliveredAt" DATETIME,
  "trustedPhotoDay" TEXT,
  "warningBits" INTEGER NOT NULL DEFAULT 0,
  "factBits" INTEGER NOT NULL DEFAULT 0,
  "firstReviewedAt" DATETIME,
  "everFlagged" BOOLEAN NOT NULL DEFAULT false,
  "flagComment" TEXT,
  "verifiedBy" TEXT,
  "verifiedAt" DATETIME,
  "cancelReason" TEXT,
  "cancelledAt" DATETIME,
  PRIMARY KEY ("id"),
  CONSTRAINT "Delivery_requestId_fkey" FOREIGN KEY ("requestId") REFERENCES "FodderRequest" ("id") ON DELETE RESTRICT ON UPDATE CASCADE,
  CONSTRAINT "Delivery_shedId_supervisorId_fkey" FOREIGN KEY ("shedId", "supervisorId") REFERENCES "Shed" ("id", "supervisorId") ON DELETE RESTRICT ON UPDATE CASCADE,
  CONSTRAINT "Delivery_vendorId_fkey" FOREIGN KEY ("vendorId") REFERENCES "User" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);
CREATE UNIQUE INDEX "Delivery_requestId_scheduledDate_key" ON "Delivery" ("requestId", "scheduledDate");
CREATE INDEX "Delivery_shedId_supervisorId_idx" ON "Delivery" ("shedId", "supervisorId");
CREATE INDEX "Delivery_shedId_scheduledDate_idx" ON "Delivery" ("shedId", "scheduledDate");
CREATE INDEX "Delivery_shedId_status_scheduledDate_idx" ON "Delivery" ("shedId", "status", "scheduledDate");
CREATE INDEX "Delivery_supervisorId_scheduledDate_idx" ON "Delivery" ("supervisorId", "scheduledDate");
CREATE INDEX "Delivery_supervisorId_status_scheduledDate_idx" ON "Delivery" ("supervisorId", "status", "scheduledDate");
CREATE INDEX "Delivery_vendorId_scheduledDate_idx" ON "Delivery" ("vendorId", "scheduledDate");
CREATE INDEX "Delivery_vendorId_status_scheduledDate_idx" ON "Delivery" ("vendorId", "status", "scheduledDate");
CREATE INDEX "Delivery_status_scheduledDate_idx" ON "Delivery" ("status", "scheduledDate");
CREATE INDEX "Delivery_scheduledDate_idx" ON "Delivery" ("scheduledDate");
CREATE INDEX "Delivery_villageSetId_scheduledDate_idx" ON "Delivery" ("villageSetId", "scheduledDate");
CREATE INDEX "Delivery_figures_idx" ON "Delivery" ("scheduledDate", "status", "unit", "fodderTypeId", "factBits", "warningBits", "quantityMilli", "receivedMilli", "acceptedMilli", "deliveredAt", "firstReviewedAt", "villageSetId");

CREATE TABLE "DeliveryCode" (
  "deliveryId" TEXT NOT NULL,
  "sealedCode" TEXT NOT NULL,
  PRIMARY KEY ("deliveryId"),
  CONSTRAINT "DeliveryCode_deliveryId_fkey" FOREIGN KEY ("deliveryId") REFERENCES "Delivery" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);

CREATE TABLE "Photo" (
  "id" TEXT NOT NULL,
  "ownerId" TEXT NOT NULL,
  "deliveryId" TEXT,
  "kind" TEXT NOT NULL,
  "storageKey" TEXT NOT NULL,
  "digest" TEXT NOT NULL,
  "lat" REAL,
  "lng" REAL,
  "mocked" BOOLEAN NOT NULL DEFAULT false,
  "takenAt" DATETIME,
  "createdAt" DATETIME NOT NULL,
  PRIMARY KEY ("id"),
  CONSTRAINT "Photo_deliveryId_fkey" FOREIGN KEY ("deliveryId") REFERENCES "Delivery" ("id") ON DELETE SET NULL ON UPDATE CASCADE
);
CREATE UNIQUE INDEX "Photo_storageKey_key" ON "Photo" ("storageKey");
CREATE INDEX "Photo_deliveryId_idx" ON "Photo" ("deliveryId");
CREATE INDEX "Photo_digest_idx" ON "Photo" ("digest");

CREATE TABLE "LocationPoint" (
  "deliveryId" TEXT NOT NULL,
  "recordedAt" DATETIME NOT NULL,
  "vendorId" TEXT NOT NULL,
  "lat" REAL NOT NULL,
  "lng" REAL NOT NULL,
  "accuracy" REAL NOT NULL,
  PRIMARY KEY ("deliveryId", "recordedAt"),
  CONSTRAINT "LocationPoint_deliveryId_fkey" FOREIGN KEY ("deliveryId") REFERENCES "Delivery" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);

CREATE TABLE "Event" (
  "id" TEXT NOT NULL,
  "requestId" TEXT NOT NULL,
  "deliveryId" TEXT,
  "type" TEXT NOT NULL,
  "actorId" TEXT NOT NULL,
  "createdAt" DATETIME NOT NULL,
  "occurredAt" DATETIME,
  "reason" TEXT,
  "comment" TEXT,
  "detail" TEXT,
  PRIMARY KEY ("id"),
  CONSTRAINT "Event_requestId_fkey" FOREIGN KEY ("requestId") REFERENCES "FodderRequest" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);
CREATE INDEX "Event_requestId_deliveryId_idx" ON "Event" ("requestId", "deliveryId");

CREATE TABLE "Notification" (
  "id" TEXT NOT NULL,
  "userId" TEXT NOT NULL,
  "template" TEXT NOT NULL,
  "refId" TEXT NOT NULL,
  "facts" TEXT NOT NULL,
  "isRead" BOOLEAN NOT NULL DEFAULT false,
  "createdAt" DATETIME NOT NULL,
  PRIMARY KEY ("id")
);
CREATE INDEX "Notification_userId_id_idx" ON "Notification" ("userId", "id");
CREATE INDEX "Notification_userId_isRead_idx" ON "Notification" ("userId", "isRead");
