// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
  '/admin/evaluations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's evaluations, except those about the caller. */
    get: operations['list_program_evaluations'];
    put?: never;
    /** Assigns one evaluation per evaluator. Repeating the request creates no duplicates. */
    post: operations['assign_evaluations'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/evaluations/acknowledge': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Acknowledges all of the evaluations, or none. */
    post: operations['acknowledge_evaluations'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/evaluations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Changes the due date of an unfinished evaluation. */
    patch: operations['change_evaluation_due_date'];
    trace?: never;
  };
  '/admin/evaluations/{id}/acknowledge': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Acknowledges an evaluation that is signed, or submitted and needs no signature. */
    post: operations['acknowledge_evaluation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/evaluations/{id}/flag': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks a completed evaluation with a comment that only administrators see. */
    post: operations['flag_evaluation'];
    /** Removes an evaluation's flag. */
    delete: operations['unflag_evaluation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/evaluations/{id}/return': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns a submitted evaluation to its evaluator as a draft. */
    post: operations['return_evaluation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/evaluations/{id}/void': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Voids an evaluation: it is kept, and counts for nothing. `comment` is the reason. */
    post: operations['void_evaluation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/overview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the figures on the Admin tab. */
    get: operations['get_admin_overview'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/templates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's templates, by name. */
    get: operations['list_templates'];
    put?: never;
    /** Creates a template. */
    post: operations['create_template'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/users': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds a person to the caller's program. */
    post: operations['create_user'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/change-password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Changes the caller's password and ends their other sessions. */
    post: operations['change_password'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchanges a refresh token for new tokens. */
    post: operations['refresh_session'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/set-password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sets a password with a setup code, ends the user's sessions and starts a new one. */
    post: operations['set_password'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-in': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Starts a session. */
    post: operations['sign_in'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Ends the caller's session. */
    post: operations['sign_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/evaluations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the completed evaluations by and about the caller, newest first. */
    get: operations['list_own_evaluations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/evaluations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns an evaluation with its questions. */
    get: operations['get_evaluation'];
    /** Saves the evaluator's answers as a draft, or submits them. */
    put: operations['save_evaluation'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/evaluations/{id}/sign': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Signs a submitted evaluation as its subject. */
    post: operations['sign_evaluation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Answers 200 when the database answers. */
    get: operations['get_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    /** Answers 200 when the database answers. The app uses it to detect a connection. */
    head: operations['head_health'];
    patch?: never;
    trace?: never;
  };
  '/home': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns everything that the Home screen shows. */
    get: operations['get_home'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's own record. */
    get: operations['get_current_user'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the active people of the caller's institution, by name. */
    get: operations['list_people'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tasks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's open tasks by due date, or their completed ones newest first. */
    get: operations['list_tasks'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    AcknowledgeEvaluationsRequest: {
      ids: string[];
    };
    /** @description The figures on the Admin tab. None counts a record about the caller. */
    AdminOverview: {
      /** Format: int64 */
      facultyCount: number;
      /** Format: int64 */
      flaggedCount: number;
      /** Format: int64 */
      formCount: number;
      /** Format: int64 */
      inboxCount: number;
      /** Format: int64 */
      openLearningCount: number;
      /** Format: int64 */
      openViolationCount: number;
      /** Format: int64 */
      otherMemberCount: number;
      /** Format: int64 */
      outstandingCount: number;
      /** Format: int64 */
      overdueCount: number;
      /** Format: int64 */
      pendingDutyEntryCount: number;
      /** Format: int64 */
      pendingLogCount: number;
      /** Format: int64 */
      procedureTypeCount: number;
      /** Format: int64 */
      quizCount: number;
      /**
       * Format: date-time
       * @description The end of the program's last schedule entry.
       */
      scheduleEnd?: string | null;
      /** Format: int64 */
      subcompetencyCount: number;
      /** Format: int64 */
      traineeCount: number;
      /**
       * Format: int64
       * @description Conferences that end within the next seven days.
       */
      upcomingConferenceCount: number;
    };
    Answer: number | string;
    ApiError: {
      code: components['schemas']['ErrorCode'];
      /**
       * Format: int32
       * @description With `revision_conflict`: the revision that the server holds.
       */
      currentRevision?: number | null;
      /** @description Names the parameter and value, for developers. Never holds a secret or SQL. */
      detail: string;
      /** @description The request field or question id that caused the error. */
      field?: string | null;
      /** @description Shown to the user. */
      message: string;
    };
    AssignEvaluationsRequest: {
      /** Format: date-time */
      dueAt: string;
      evaluatorIds: string[];
      /**
       * Format: date
       * @description Decides the review period. Defaults to the due date.
       */
      observedOn?: string | null;
      /** Format: uuid */
      subjectId?: string | null;
      /** Format: uuid */
      templateId: string;
    };
    ChangePasswordRequest: {
      currentPassword: string;
      newPassword: string;
    };
    CreatedUser: components['schemas']['User'] & {
      setupCode: string;
    };
    DueDateRequest: {
      /** Format: date-time */
      dueAt: string;
    };
    /** @enum {string} */
    ErrorCode:
      | 'malformed_request'
      | 'payload_too_large'
      | 'unsupported_media_type'
      | 'invalid_credentials'
      | 'invalid_token'
      | 'forbidden'
      | 'not_found'
      | 'overlapping_entry'
      | 'record_locked'
      | 'revision_conflict'
      | 'invalid_transition'
      | 'check_in_not_open'
      | 'already_checked_in'
      | 'validation_failed'
      | 'missing_required_answer'
      | 'invalid_check_in_code'
      | 'too_many_attempts'
      | 'internal_error'
      | 'service_unavailable';
    Evaluation: components['schemas']['EvaluationSummary'] & {
      /** @description By question id. Until submission, empty for everyone but the evaluator. */
      answers: {
        [key: string]: components['schemas']['Answer'];
      };
      questions: components['schemas']['Question'][];
    };
    /** @enum {string} */
    EvaluationOrigin: 'assignment' | 'request' | 'evaluator' | 'attendance';
    /** @enum {string} */
    EvaluationStatus:
      | 'assigned'
      | 'draft'
      | 'returned'
      | 'submitted'
      | 'signed'
      | 'acknowledged'
      | 'declined'
      | 'voided';
    /** @description An evaluation without its questions and answers. */
    EvaluationSummary: {
      /** Format: date-time */
      acknowledgedAt?: string | null;
      acknowledgedByName?: string | null;
      /** Format: date-time */
      createdAt: string;
      declineReason?: string | null;
      /** Format: date-time */
      dueAt: string;
      /** Format: uuid */
      evaluatorId: string;
      evaluatorName: string;
      /** @description Set while the evaluation is flagged. Shown to administrators only. */
      flagComment?: string | null;
      /** Format: uuid */
      id: string;
      isAnonymous: boolean;
      kind: components['schemas']['TemplateKind'];
      /** Format: date */
      observedOn: string;
      origin: components['schemas']['EvaluationOrigin'];
      /** Format: uuid */
      programId: string;
      requiresSubjectSignature: boolean;
      /** @description Why an administrator returned it. Not shown to the subject. */
      reviewComment?: string | null;
      /** Format: int32 */
      revision: number;
      signatureComment?: string | null;
      /** Format: date-time */
      signedAt?: string | null;
      status: components['schemas']['EvaluationStatus'];
      /** Format: uuid */
      subjectId?: string | null;
      subjectName?: string | null;
      /** Format: int32 */
      subjectPgyLevel?: number | null;
      /** Format: date-time */
      submittedAt?: string | null;
      /** Format: uuid */
      templateId?: string | null;
      title: string;
      voidReason?: string | null;
    };
    FormTemplate: {
      /** @description The one competency of a focused template. */
      competency?: string | null;
      /** Format: uuid */
      id: string;
      isAnonymous: boolean;
      isArchived: boolean;
      isOnDemand: boolean;
      kind: components['schemas']['TemplateKind'];
      name: string;
      /** Format: uuid */
      programId: string;
      questions: components['schemas']['Question'][];
      requiresSubjectSignature: boolean;
    };
    Home: {
      counts: components['schemas']['TaskCounts'];
      nextTask?: components['schemas']['Task'] | null;
    };
    NewUser: {
      displayName: string;
      email?: string | null;
      /** Format: int32 */
      pgyLevel?: number | null;
      roles: components['schemas']['Role'][];
      username: string;
    };
    Page_EvaluationSummary: {
      items: {
        /** Format: date-time */
        acknowledgedAt?: string | null;
        acknowledgedByName?: string | null;
        /** Format: date-time */
        createdAt: string;
        declineReason?: string | null;
        /** Format: date-time */
        dueAt: string;
        /** Format: uuid */
        evaluatorId: string;
        evaluatorName: string;
        /** @description Set while the evaluation is flagged. Shown to administrators only. */
        flagComment?: string | null;
        /** Format: uuid */
        id: string;
        isAnonymous: boolean;
        kind: components['schemas']['TemplateKind'];
        /** Format: date */
        observedOn: string;
        origin: components['schemas']['EvaluationOrigin'];
        /** Format: uuid */
        programId: string;
        requiresSubjectSignature: boolean;
        /** @description Why an administrator returned it. Not shown to the subject. */
        reviewComment?: string | null;
        /** Format: int32 */
        revision: number;
        signatureComment?: string | null;
        /** Format: date-time */
        signedAt?: string | null;
        status: components['schemas']['EvaluationStatus'];
        /** Format: uuid */
        subjectId?: string | null;
        subjectName?: string | null;
        /** Format: int32 */
        subjectPgyLevel?: number | null;
        /** Format: date-time */
        submittedAt?: string | null;
        /** Format: uuid */
        templateId?: string | null;
        title: string;
        voidReason?: string | null;
      }[];
      nextCursor?: string | null;
    };
    Page_FormTemplate: {
      items: {
        /** @description The one competency of a focused template. */
        competency?: string | null;
        /** Format: uuid */
        id: string;
        isAnonymous: boolean;
        isArchived: boolean;
        isOnDemand: boolean;
        kind: components['schemas']['TemplateKind'];
        name: string;
        /** Format: uuid */
        programId: string;
        questions: components['schemas']['Question'][];
        requiresSubjectSignature: boolean;
      }[];
      nextCursor?: string | null;
    };
    Page_Person: {
      items: {
        displayName: string;
        /** Format: uuid */
        id: string;
        isActive: boolean;
        /** Format: int32 */
        pgyLevel?: number | null;
        /** Format: uuid */
        programId: string;
        programName: string;
        roles: components['schemas']['Role'][];
      }[];
      nextCursor?: string | null;
    };
    Page_Task: {
      items: {
        /** Format: date-time */
        completedAt?: string | null;
        /** Format: date-time */
        dueAt: string;
        evaluationStatus?: components['schemas']['EvaluationStatus'] | null;
        /**
         * Format: uuid
         * @description The id of the record that the task is about.
         */
        id: string;
        /** @description The caller's own log, which someone else has to verify. */
        isWaiting: boolean;
        /** @description The subject of an evaluation, the author of one to sign, or the other party of a log. */
        personName?: string | null;
        /** Format: int32 */
        questionCount?: number | null;
        /** Format: int32 */
        revision?: number | null;
        title: string;
        type: components['schemas']['TaskType'];
      }[];
      nextCursor?: string | null;
    };
    /** @description The part of a user that anyone in the institution can read. */
    Person: {
      displayName: string;
      /** Format: uuid */
      id: string;
      isActive: boolean;
      /** Format: int32 */
      pgyLevel?: number | null;
      /** Format: uuid */
      programId: string;
      programName: string;
      roles: components['schemas']['Role'][];
    };
    Question: {
      /** @description Index into `options`. Only administrators see it, and the learner after submitting. */
      correctOption?: number | null;
      /** Format: uuid */
      id: string;
      /** @description The choices of a `choice` question, or the labels of a `scale`'s points. */
      options?: string[] | null;
      required: boolean;
      subcompetency?: components['schemas']['SubcompetencySnapshot'] | null;
      /**
       * Format: uuid
       * @description The subcompetency that a `milestone` question rates.
       */
      subcompetencyId?: string | null;
      text: string;
      type: components['schemas']['QuestionType'];
    };
    QuestionRequest: {
      correctOption?: number | null;
      options?: string[] | null;
      required?: boolean;
      /** Format: uuid */
      subcompetencyId?: string | null;
      text: string;
      type: components['schemas']['QuestionType'];
    };
    /** @enum {string} */
    QuestionType: 'scale' | 'milestone' | 'text' | 'yesno' | 'choice';
    RefreshRequest: {
      refreshToken: string;
    };
    /** @enum {string} */
    Resource:
      | 'attendance'
      | 'conferences'
      | 'documents'
      | 'duty_entries'
      | 'duty_rules'
      | 'evaluations'
      | 'learning_assignments'
      | 'leave_periods'
      | 'messages'
      | 'notifications'
      | 'patient_logs'
      | 'procedure_logs'
      | 'procedure_types'
      | 'quizzes'
      | 'schedule_entries'
      | 'subcompetencies'
      | 'templates'
      | 'users'
      | 'violations';
    ReviewCommentRequest: {
      comment: string;
    };
    /** @enum {string} */
    Role: 'trainee' | 'faculty' | 'nurse' | 'staff' | 'admin';
    SaveEvaluationRequest: {
      answers: {
        [key: string]: components['schemas']['Answer'];
      };
      /** Format: int32 */
      revision: number;
      status: components['schemas']['SaveStatus'];
      /** Format: uuid */
      writeId: string;
    };
    /** @enum {string} */
    SaveStatus: 'draft' | 'submitted';
    SessionResponse: {
      accessToken: string;
      refreshToken: string;
      user: components['schemas']['User'];
    };
    SetPasswordRequest: {
      institutionCode: string;
      password: string;
      setupCode: string;
      username: string;
    };
    SignInRequest: {
      institutionCode: string;
      password: string;
      username: string;
    };
    SignRequest: {
      comment?: string | null;
      /**
       * Format: int32
       * @description The revision that the subject read.
       */
      revision: number;
    };
    SubcompetencySnapshot: {
      code: string;
      competency: string;
      levelDescriptions: string[];
      title: string;
    };
    Task: {
      /** Format: date-time */
      completedAt?: string | null;
      /** Format: date-time */
      dueAt: string;
      evaluationStatus?: components['schemas']['EvaluationStatus'] | null;
      /**
       * Format: uuid
       * @description The id of the record that the task is about.
       */
      id: string;
      /** @description The caller's own log, which someone else has to verify. */
      isWaiting: boolean;
      /** @description The subject of an evaluation, the author of one to sign, or the other party of a log. */
      personName?: string | null;
      /** Format: int32 */
      questionCount?: number | null;
      /** Format: int32 */
      revision?: number | null;
      title: string;
      type: components['schemas']['TaskType'];
    };
    TaskCounts: {
      /** Format: int64 */
      evaluationsToComplete: number;
      /** Format: int64 */
      evaluationsToSign: number;
      /** Format: int64 */
      learningAssignments: number;
      /**
       * Format: int64
       * @description Every open task that waits for the user.
       */
      openTasks: number;
      /** Format: int64 */
      patientLogsToVerify: number;
      /**
       * Format: int64
       * @description The procedure logs that the user must verify, plus their own pending ones.
       */
      proceduresPending: number;
      /** Format: int64 */
      quizzes: number;
      /** Format: int64 */
      unreadMessages: number;
    };
    /** @enum {string} */
    TaskType: 'evaluation' | 'signature' | 'quiz' | 'learning' | 'procedure' | 'patient_log';
    /** @enum {string} */
    TemplateKind: 'evaluation' | 'self' | 'cme' | 'focused' | 'quiz';
    TemplateRequest: {
      /** @description For a focused template. Defaults to that of its milestone questions, then to `name`. */
      competency?: string | null;
      isAnonymous?: boolean;
      isOnDemand?: boolean;
      kind: components['schemas']['TemplateKind'];
      name: string;
      questions: components['schemas']['QuestionRequest'][];
      requiresSubjectSignature?: boolean;
    };
    User: {
      displayName: string;
      email?: string | null;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      institutionId: string;
      isActive: boolean;
      /** Format: int32 */
      pgyLevel?: number | null;
      /** Format: uuid */
      programId: string;
      programName: string;
      roles: components['schemas']['Role'][];
      username: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type AcknowledgeEvaluationsRequest = components['schemas']['AcknowledgeEvaluationsRequest'];
export type AdminOverview = components['schemas']['AdminOverview'];
export type Answer = components['schemas']['Answer'];
export type ApiError = components['schemas']['ApiError'];
export type AssignEvaluationsRequest = components['schemas']['AssignEvaluationsRequest'];
export type ChangePasswordRequest = components['schemas']['ChangePasswordRequest'];
export type CreatedUser = components['schemas']['CreatedUser'];
export type DueDateRequest = components['schemas']['DueDateRequest'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Evaluation = components['schemas']['Evaluation'];
export type EvaluationOrigin = components['schemas']['EvaluationOrigin'];
export type EvaluationStatus = components['schemas']['EvaluationStatus'];
export type EvaluationSummary = components['schemas']['EvaluationSummary'];
export type FormTemplate = components['schemas']['FormTemplate'];
export type Home = components['schemas']['Home'];
export type NewUser = components['schemas']['NewUser'];
export type PageEvaluationSummary = components['schemas']['Page_EvaluationSummary'];
export type PageFormTemplate = components['schemas']['Page_FormTemplate'];
export type PagePerson = components['schemas']['Page_Person'];
export type PageTask = components['schemas']['Page_Task'];
export type Person = components['schemas']['Person'];
export type Question = components['schemas']['Question'];
export type QuestionRequest = components['schemas']['QuestionRequest'];
export type QuestionType = components['schemas']['QuestionType'];
export type RefreshRequest = components['schemas']['RefreshRequest'];
export type Resource = components['schemas']['Resource'];
export type ReviewCommentRequest = components['schemas']['ReviewCommentRequest'];
export type Role = components['schemas']['Role'];
export type SaveEvaluationRequest = components['schemas']['SaveEvaluationRequest'];
export type SaveStatus = components['schemas']['SaveStatus'];
export type SessionResponse = components['schemas']['SessionResponse'];
export type SetPasswordRequest = components['schemas']['SetPasswordRequest'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SignRequest = components['schemas']['SignRequest'];
export type SubcompetencySnapshot = components['schemas']['SubcompetencySnapshot'];
export type Task = components['schemas']['Task'];
export type TaskCounts = components['schemas']['TaskCounts'];
export type TaskType = components['schemas']['TaskType'];
export type TemplateKind = components['schemas']['TemplateKind'];
export type TemplateRequest = components['schemas']['TemplateRequest'];
export type User = components['schemas']['User'];
export type $defs = Record<string, never>;
export interface operations {
  list_program_evaluations: {
    parameters: {
      query?: {
        queue?:
          'inbox' | 'awaiting_signature' | 'outstanding' | 'flagged' | 'completed' | 'withdrawn';
        status?: components['schemas']['EvaluationStatus'];
        subjectId?: string;
        /** @description Page size; 50 by default. */
        limit?: number;
        /** @description The previous page's `nextCursor`. */
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_EvaluationSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  assign_evaluations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AssignEvaluationsRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_EvaluationSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  acknowledge_evaluations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AcknowledgeEvaluationsRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_EvaluationSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  change_evaluation_due_date: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DueDateRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  acknowledge_evaluation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  flag_evaluation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReviewCommentRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  unflag_evaluation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  return_evaluation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReviewCommentRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  void_evaluation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReviewCommentRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_admin_overview: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AdminOverview'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_templates: {
    parameters: {
      query?: {
        /** @description Page size; 50 by default. */
        limit?: number;
        /** @description The previous page's `nextCursor`. */
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_FormTemplate'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  create_template: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TemplateRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FormTemplate'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  create_user: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewUser'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CreatedUser'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  change_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChangePasswordRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  refresh_session: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  set_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SetPasswordRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  sign_in: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  sign_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_own_evaluations: {
    parameters: {
      query?: {
        /** @description The caller's part in the evaluations; both by default. */
        relation?: 'evaluator' | 'subject';
        /** @description Page size; 50 by default. */
        limit?: number;
        /** @description The previous page's `nextCursor`. */
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_EvaluationSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_evaluation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  save_evaluation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveEvaluationRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  sign_evaluation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Evaluation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  head_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      503: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
    };
  };
  get_home: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Home'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  get_current_user: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_people: {
    parameters: {
      query?: {
        /** @description Page size; 50 by default. */
        limit?: number;
        /** @description The previous page's `nextCursor`. */
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Person'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
  list_tasks: {
    parameters: {
      query?: {
        /** @description With `procedure`, the list also holds the caller's own pending logs. */
        type?: components['schemas']['TaskType'];
        status?: 'open' | 'completed';
        /** @description Page size; 50 by default. */
        limit?: number;
        /** @description The previous page's `nextCursor`. */
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Task'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiError'];
        };
      };
    };
  };
}
