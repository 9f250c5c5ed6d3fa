CREATE TYPE verification_status AS ENUM ('pending', 'verified', 'rejected');
CREATE TYPE procedure_role AS ENUM ('performed', 'assisted', 'observed');
CREATE TYPE age_band AS ENUM ('under_1', '1_11', '12_17', '18_64', '65_plus');
CREATE TYPE care_setting AS ENUM (
    'inpatient', 'outpatient', 'emergency', 'icu', 'operating_room', 'other'
);

CREATE TABLE procedure_types (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    program_id uuid NOT NULL REFERENCES programs,
    name text NOT NULL,
    required_count integer NOT NULL,
    is_archived boolean NOT NULL DEFAULT false
);

CREATE UNIQUE INDEX procedure_types_by_name ON procedure_types (program_id, lower(name));

CREATE TABLE procedure_logs (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    revision integer NOT NULL,
    date date NOT NULL,
    procedure_type_id uuid NOT NULL REFERENCES procedure_types,
    role procedure_role NOT NULL,
    supervisor_id uuid REFERENCES users,
    -- NULL only in an imported log whose file had no age.
    age_band age_band,
    notes text NOT NULL,
    status verification_status NOT NULL DEFAULT 'pending',
    verified_role procedure_role CHECK ((verified_role IS NOT NULL) = (status = 'verified')),
    rejection_reason text,
    reviewed_by uuid REFERENCES users,
    reviewed_at timestamptz,
    is_imported boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX procedure_logs_by_user ON procedure_logs (user_id, date, created_at, id);
CREATE INDEX procedure_logs_by_supervisor ON procedure_logs (supervisor_id, status, reviewed_at)
    WHERE supervisor_id IS NOT NULL;
CREATE INDEX pending_procedure_logs ON procedure_logs (user_id) WHERE status = 'pending';

CREATE TABLE patient_logs (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    revision integer NOT NULL,
    date date NOT NULL,
    setting care_setting NOT NULL,
    diagnosis text NOT NULL,
    age_band age_band NOT NULL,
    supervisor_id uuid REFERENCES users,
    status verification_status NOT NULL DEFAULT 'pending',
    rejection_reason text,
    reviewed_by uuid REFERENCES users,
    reviewed_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX patient_logs_by_user ON patient_logs (user_id, date, created_at, id);
CREATE INDEX patient_logs_by_supervisor ON patient_logs (supervisor_id, status, reviewed_at)
    WHERE supervisor_id IS NOT NULL;
CREATE INDEX pending_patient_logs ON patient_logs (user_id) WHERE status = 'pending';
