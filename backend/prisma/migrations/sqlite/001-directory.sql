CREATE TABLE "Installation" (
  "id" INTEGER NOT NULL,
  "mode" TEXT NOT NULL,
  "codeKeyFingerprint" TEXT NOT NULL,
  PRIMARY KEY ("id")
);

CREATE TABLE "SignInCode" (
  "phone" TEXT NOT NULL,
  "codeHash" TEXT NOT NULL,
  "attempts" INTEGER NOT NULL,
  "expiresAt" DATETIME NOT NULL,
  PRIMARY KEY ("phone")
);

CREATE TABLE "RateLimit" (
  "bucket" TEXT NOT NULL,
  "used" INTEGER NOT NULL,
  "resetsAt" DATETIME NOT NULL,
  PRIMARY KEY ("bucket")
);

CREATE TABLE "IdempotencyKey" (
  "userId" TEXT NOT NULL,
  "callKey" TEXT NOT NULL,
  "fingerprint" TEXT NOT NULL,
  "outcome" TEXT NOT NULL,
  "createdAt" DATETIME NOT NULL,
  PRIMARY KEY ("userId", "callKey")
);
CREATE INDEX "IdempotencyKey_createdAt_idx" ON "IdempotencyKey" ("createdAt");

CREATE TABLE "VillageSet" (
  "id" TEXT NOT NULL,
  "size" INTEGER NOT NULL,
  "name" TEXT NOT NULL,
  "nameGu" TEXT NOT NULL,
  PRIMARY KEY ("id")
);

CREATE TABLE "FodderType" (
  "id" TEXT NOT NULL,
  "nameEn" TEXT NOT NULL,
  "nameGu" TEXT NOT NULL,
  "category" TEXT NOT NULL,
  "defaultUnit" TEXT NOT NULL,
  "active" BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY ("id")
);

CREATE TABLE "User" (
  "id" TEXT NOT NULL,
  "phone" TEXT NOT NULL,
  "name" TEXT NOT NULL,
  "role" TEXT NOT NULL,
  "language" TEXT NOT NULL DEFAULT 'en',
  "shedId" TEXT,
  "readOnly" BOOLEAN NOT NULL DEFAULT false,
  "pushToken" TEXT,
  "active" BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY ("id"),
  CONSTRAINT "User_shedId_fkey" FOREIGN KEY ("shedId") REFERENCES "Shed" ("id") ON DELETE SET NULL ON UPDATE CASCADE
);
CREATE UNIQUE INDEX "User_phone_key" ON "User" ("phone");
CREATE INDEX "User_shedId_idx" ON "User" ("shedId");
CREATE INDEX "User_role_name_idx" ON "User" ("role", "name");
CREATE INDEX "User_name_idx" ON "User" ("name");

CREATE TABLE "Session" (
  "id" TEXT NOT NULL,
  "userId" TEXT NOT NULL,
  "expiresAt" DATETIME NOT NULL,
  PRIMARY KEY ("id"),
  CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);
CREATE INDEX "Session_userId_idx" ON "Session" ("userId");

CREATE TABLE "Village" (
  "id" TEXT NOT NULL,
  "name" TEXT NOT NULL,
  "nameGu" TEXT,
  "district" TEXT NOT NULL,
  "supervisorId" TEXT,
  "active" BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY ("id"),
  CONSTRAINT "Village_supervisorId_fkey" FOREIGN KEY ("supervisorId") REFERENCES "User" ("id") ON DELETE SET NULL ON UPDATE CASCADE
);
CREATE INDEX "Village_supervisorId_idx" ON "Village" ("supervisorId");
CREATE INDEX "Village_name_idx" ON "Village" ("name");

CREATE TABLE "VillageSetMember" (
  "setId" TEXT NOT NULL,
  "villageId" TEXT NOT NULL,
  "position" INTEGER NOT NULL,
  PRIMARY KEY ("setId", "villageId"),
  CONSTRAINT "VillageSetMember_setId_fkey" FOREIGN KEY ("setId") REFERENCES "VillageSet" ("id") ON DELETE RESTRICT ON UPDATE CASCADE,
  CONSTRAINT "VillageSetMember_villageId_fkey" FOREIGN KEY ("villageId") REFERENCES "Village" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);
CREATE INDEX "VillageSetMember_villageId_idx" ON "VillageSetMember" ("villageId");

CREATE TABLE "Shed" (
  "id" TEXT NOT NULL,
  "code" TEXT NOT NULL,
  "codeKey" TEXT NOT NULL,
  "name" TEXT NOT NULL,
  "nameGu" TEXT,
  "villageSetId" TEXT NOT NULL,
  "cattleCount" INTEGER NOT NULL,
  "capacity" INTEGER NOT NULL,
  "lat" REAL NOT NULL,
  "lng" REAL NOT NULL,
  "supervisorId" TEXT NOT NULL,
  "active" BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY ("id"),
  CONSTRAINT "Shed_supervisorId_fkey" FOREIGN KEY ("supervisorId") REFERENCES "User" ("id") ON DELETE RESTRICT ON UPDATE CASCADE,
  CONSTRAINT "Shed_villageSetId_fkey" FOREIGN KEY ("villageSetId") REFERENCES "VillageSet" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);
CREATE UNIQUE INDEX "Shed_codeKey_key" ON "Shed" ("codeKey");
CREATE UNIQUE INDEX "Shed_id_supervisorId_key" ON "Shed" ("id", "supervisorId");
CREATE INDEX "Shed_supervisorId_idx" ON "Shed" ("supervisorId");
CREATE INDEX "Shed_villageSetId_idx" ON "Shed" ("villageSetId");

CREATE TABLE "Vehicle" (
  "id" TEXT NOT NULL,
  "vendorId" TEXT NOT NULL,
  "regNumber" TEXT NOT NULL,
  "regKey" TEXT NOT NULL,
  "type" TEXT NOT NULL,
  "capacityKg" REAL NOT NULL,
  "driverName" TEXT NOT NULL,
  "driverPhone" TEXT NOT NULL,
  "active" BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY ("id"),
  CONSTRAINT "Vehicle_vendorId_fkey" FOREIGN KEY ("vendorId") REFERENCES "User" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);
CREATE UNIQUE INDEX "Vehicle_vendorId_regKey_key" ON "Vehicle" ("vendorId", "regKey");

CREATE TABLE "VehicleChoice" (
  "vendorId" TEXT NOT NULL,
  "day" TEXT NOT NULL,
  "vehicleId" TEXT NOT NULL,
  PRIMARY KEY ("vendorId", "day"),
  CONSTRAINT "VehicleChoice_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES "Vehicle" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);
CREATE INDEX "VehicleChoice_vehicleId_day_idx" ON "VehicleChoice" ("vehicleId", "day");
