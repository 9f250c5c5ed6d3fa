// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
  '/admin/academic-year': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's active trainees, each with a suggested action for the end of the year. */
    get: operations['preview_academic_year'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/academic-year/advance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Applies every decision, or none if a trainee has changed since the preview. */
    post: operations['advance_academic_year'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/attendance-rates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists how many of the program's conferences each member other than the caller attended. */
    get: operations['list_attendance_rates'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/conferences': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's conferences with their codes and attendance. */
    get: operations['list_managed_conferences'];
    put?: never;
    /** Creates a conference, or with `repeatUntil` a weekly series, and returns the first. */
    post: operations['create_conference'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/conferences/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the program's conferences with its codes and attendance. */
    get: operations['get_managed_conference'];
    /** Replaces a conference's details. Its code and token stay, so a printed sheet remains valid. */
    put: operations['update_conference'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/conferences/{id}/attendance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a conference's attendees other than the caller, by name. */
    get: operations['list_conference_attendance'];
    put?: never;
    /** Records attendance at any time. People who are already checked in keep their record. */
    post: operations['record_attendance_for_others'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/conferences/{id}/attendance/{userId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Removes a person's attendance, and with it their CME credit for the conference. */
    delete: operations['remove_attendance'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/conferences/{id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels a conference. It stays on schedules, marked, and its attendance counts for nothing. */
    post: operations['cancel_conference'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/conferences/{id}/handouts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds a handout to one of the program's conferences. */
    post: operations['upload_handout'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/documents/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Deletes a handout or a portfolio document. */
    delete: operations['delete_document'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/duty-entries/unverify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Makes all of the verified entries pending again, or none. */
    post: operations['unverify_duty_entries'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/duty-entries/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verifies all of the pending entries, or none. */
    post: operations['verify_duty_entries'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/duty-entries/{id}/reject': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Rejects a pending entry, and recomputes its owner's violations without it. */
    post: operations['reject_duty_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/duty-forecast': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the forecast warnings of the program's active trainees, except the caller's own. */
    get: operations['get_program_duty_forecast'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/duty-forecast/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Lists the warnings that a schedule entry would cause for the program's trainees. Stores nothing. */
    post: operations['preview_duty_forecast'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/duty-rules': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replaces the program's limits, and recomputes the violations of all its members. */
    put: operations['update_duty_rules'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/duty-weeks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the logged weeks of everyone else in the program, by name and then newest first. */
    get: operations['list_duty_weeks'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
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
  '/admin/exports/{records}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the program's records as CSV, except those about the caller. */
    get: operations['export_program_records'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/import-samples/{kind}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a small CSV file with the columns of an import. */
    get: operations['get_import_sample'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/learning-attachments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Stores a file for a learning material's `attachmentIds`. An unused one expires after a week. */
    post: operations['upload_learning_attachment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/learning-materials': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's learning materials, latest due date first. */
    get: operations['list_learning_materials'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/learning-materials/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a learning material with each learner's progress. */
    get: operations['get_learning_material'];
    /**
     * Creates or replaces a learning material. The client chooses a new one's id, so that a retry
     *     assigns nothing twice.
     */
    put: operations['save_learning_material'];
    post?: never;
    /** Deletes a learning material that nobody has completed. */
    delete: operations['delete_learning_material'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/missing-duty-hours': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's active trainees who logged no hours for the last seven days, by name. */
    get: operations['list_trainees_without_hours'];
    put?: never;
    post?: never;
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
  '/admin/patient-logs/{id}/unverify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Makes a verified patient log pending again. */
    post: operations['unverify_patient_log'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/pending-logs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists every pending log of the program except the caller's own, oldest first. */
    get: operations['list_program_pending_logs'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/procedure-logs/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Stores procedures that were verified in another system, as verified by the caller. */
    post: operations['import_procedure_logs'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/procedure-logs/{id}/unverify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Makes a verified procedure log pending again. */
    post: operations['unverify_procedure_log'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/procedure-types': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds a procedure type to the program. */
    post: operations['create_procedure_type'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/procedure-types/{id}': {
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
    /** Renames, archives or restores a procedure type, or changes its required count. */
    patch: operations['update_procedure_type'];
    trace?: never;
  };
  '/admin/quiz-attempts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's quiz attempts by learner name, except the caller's own. */
    get: operations['list_program_quiz_attempts'];
    put?: never;
    /** Assigns a quiz to people in the program. Repeating the request creates no duplicates. */
    post: operations['assign_quiz'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/quiz-attempts/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Withdraws a quiz that its learner has not submitted. */
    delete: operations['delete_quiz_attempt'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/quiz-results': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the totals of each quiz template that is active or has been assigned, by name. */
    get: operations['list_quiz_totals'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/quiz-results/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the totals of a quiz template, and how often each question was answered correctly. */
    get: operations['get_quiz_results'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/reminders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reminds people of the outstanding assignments of the caller's program. */
    post: operations['send_reminders'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/rotation-blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the latest few blocks of a rotation that have begun, newest first. */
    get: operations['list_rotation_blocks'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/rotation-evaluations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Assigns one evaluation per pair. A pair that already has this template for `endDate` keeps its
     *     evaluation, whatever the due date.
     */
    post: operations['assign_rotation_evaluations'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/rotation-pairs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Pairs the program's trainees on a rotation with the faculty whose dates overlap theirs. */
    get: operations['list_rotation_pairs'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/rotations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's rotations by name. */
    get: operations['list_rotations'];
    put?: never;
    /** Adds a rotation to the program's list. */
    post: operations['create_rotation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/rotations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Renames a rotation, on every schedule too. */
    put: operations['rename_rotation'];
    post?: never;
    /** Deletes a rotation that is on nobody's schedule. */
    delete: operations['delete_rotation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/schedule-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's rotation, clinic and call entries that touch the dates, by start. */
    get: operations['list_program_schedule_entries'];
    put?: never;
    /** Creates one entry per person. Repeating the request creates no duplicates. */
    post: operations['create_schedule_entries'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/schedule-entries/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Creates rotation, clinic and call entries, and any rotation that the program lacks. */
    post: operations['import_schedule'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/schedule-entries/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the program's entries. */
    get: operations['get_schedule_entry'];
    /** Replaces everything of an entry but its person. */
    put: operations['update_schedule_entry'];
    post?: never;
    /** Cancels an entry, which takes it off the person's schedule. */
    delete: operations['delete_schedule_entry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/subcompetencies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's subcompetencies in entry order, archived ones included. */
    get: operations['list_subcompetencies'];
    put?: never;
    /** Creates a subcompetency. */
    post: operations['create_subcompetency'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/subcompetencies/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Creates and updates the program's subcompetencies, by code. */
    post: operations['import_subcompetencies'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/subcompetencies/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Edits, archives or restores a subcompetency. Existing evaluations keep its previous text. */
    put: operations['update_subcompetency'];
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
  '/admin/templates/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a template, archived or not. */
    get: operations['get_template'];
    /** Replaces a template's content for later assignments. An unchanged question keeps its id. */
    put: operations['update_template'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/templates/{id}/archive': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Stops new assignments of a template. Existing ones can still be completed. */
    post: operations['archive_template'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/templates/{id}/restore': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Makes an archived template assignable again. */
    post: operations['restore_template'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/threads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Starts a thread with people of the caller's institution. */
    post: operations['create_thread'];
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
    /** Lists the people of the caller's program by name, deactivated ones included. */
    get: operations['list_users'];
    put?: never;
    /** Adds a person to the caller's program. */
    post: operations['create_user'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/users/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Creates and updates the people of the caller's program, by username. */
    post: operations['import_roster'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/users/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a person of the caller's program. */
    get: operations['get_user'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Edits, deactivates or reactivates a person. The change applies to their next request. */
    patch: operations['update_user'];
    trace?: never;
  };
  '/admin/users/{id}/documents': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds a document to the portfolio of another member of the program. */
    post: operations['upload_portfolio_document'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/users/{id}/invite': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Replaces the setup code of a person who has never set a password. */
    post: operations['invite_user'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/users/{id}/reset-password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Clears a person's password and ends their sessions. The new setup code is returned only if
     *     mail cannot reach them, because it opens an account that already holds private records.
     */
    post: operations['reset_user_password'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/violations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the program's violations, except the caller's own, newest first. */
    get: operations['list_program_violations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/admin/violations/{id}/review': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks a violation as reviewed. Repeating it keeps the first review. */
    post: operations['review_violation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/anonymous-summaries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Lists the pooled results of the anonymous evaluations about a person, one per template.
     *     Administrators get exactly what that person gets.
     */
    get: operations['list_anonymous_summaries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/attendance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a person's attendance, latest conference first. */
    get: operations['list_attendance_history'];
    put?: never;
    /** Checks the caller in, from 30 minutes before to 60 minutes after the conference's start. */
    post: operations['check_in_to_conference'];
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
  '/auth/forgot-password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mails a setup code to the account's address. The answer is the same for any account name. */
    post: operations['request_password_reset'];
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
  '/calendar-feed': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the address of the caller's feed. */
    get: operations['get_calendar_feed'];
    put?: never;
    /** Turns the caller's feed on, at a new address. An earlier address stops working. */
    post: operations['create_calendar_feed'];
    /** Turns the caller's feed off. */
    delete: operations['revoke_calendar_feed'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/calendars/{token}/schedule.ics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a schedule in the iCalendar format. The token in the path is the only credential. */
    get: operations['download_calendar'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cme-credits': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a person's earned and pending CME credits, latest first. */
    get: operations['list_cme_credits'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cme-totals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a person's CME hours per calendar year, latest first. */
    get: operations['list_cme_totals'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/competency-reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the counts of anyone in the institution, one item per procedure type, by name. */
    get: operations['get_competency_reports'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conferences': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the conferences of the caller's program from 24 hours ago onward, earliest first. */
    get: operations['list_upcoming_conferences'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conferences/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a conference of the caller's institution. */
    get: operations['get_conference'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conferences/{id}/handouts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a conference's handouts in upload order. */
    get: operations['list_conference_handouts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/device-token': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Stores the push token of the caller's device, until the session ends. */
    put: operations['save_device_token'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/documents': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a portfolio, newest first. */
    get: operations['list_portfolio_documents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/documents/{id}/content': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Sends a document's content, with the type that was verified at upload. */
    get: operations['download_document'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/duty-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's duty entries, newest first. */
    get: operations['list_duty_entries'];
    put?: never;
    /** Creates or edits a duty entry, and recomputes the caller's violations. */
    post: operations['save_duty_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/duty-entries/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a duty entry to its owner or their administrator. */
    get: operations['get_duty_entry'];
    put?: never;
    post?: never;
    /** Deletes a duty entry that is not verified, and recomputes the caller's violations. */
    delete: operations['delete_duty_entry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/duty-forecast': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the violations that a trainee's next 28 days of clinic and call would cause. */
    get: operations['get_duty_forecast'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/duty-rules': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the limits of the caller's program. */
    get: operations['get_duty_rules'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/duty-suggestions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a trainee's unlogged clinic and call of the last 28 days, oldest first. */
    get: operations['list_duty_suggestions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/duty-suggestions/{id}/dismissal': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Stops suggesting a scheduled shift. */
    put: operations['dismiss_duty_suggestion'];
    post?: never;
    /** Suggests a dismissed shift again. */
    delete: operations['restore_duty_suggestion'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/duty-summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the weekly average and the free days of the window that ends today. */
    get: operations['get_duty_summary'];
    put?: never;
    post?: never;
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
    /**
     * Saves the evaluator's answers as a draft, submits them, or declines the evaluation.
     *     With `templateId` and `subjectId`, a new id starts an on-demand evaluation.
     */
    put: operations['save_evaluation'];
    post?: never;
    /** Deletes a draft that the caller started and has never submitted. */
    delete: operations['discard_evaluation'];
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
  '/exports/duty-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's duty entries as CSV. */
    get: operations['export_own_duty_entries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/patient-logs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's patient logs as CSV. */
    get: operations['export_own_patient_logs'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/procedure-logs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's procedure logs as CSV. */
    get: operations['export_own_procedure_logs'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/feedback-contacts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Lists the few people with whom the caller last shared an evaluation or a procedure: supervisors
     *     for a trainee, and trainees for everyone else. Anonymous evaluations never count.
     */
    get: operations['list_feedback_contacts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/feedback-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's requests for feedback, newest first. */
    get: operations['list_feedback_requests'];
    put?: never;
    /** Asks someone in the institution to evaluate the calling trainee within 14 days. */
    post: operations['request_feedback'];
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
  '/learning-assignments/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns an assignment to its learner and the learner's administrators. */
    get: operations['get_learning_assignment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/learning-assignments/{id}/complete': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks the caller's assignment complete. Repeating the request changes nothing. */
    post: operations['complete_learning_assignment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leave-periods': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's leave periods, newest first. */
    get: operations['list_leave_periods'];
    put?: never;
    /** Creates or edits a leave period, and recomputes the caller's violations. */
    post: operations['save_leave_period'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leave-periods/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a leave period to its owner or their administrator. */
    get: operations['get_leave_period'];
    put?: never;
    post?: never;
    /** Deletes a leave period, and recomputes the caller's violations. */
    delete: operations['delete_leave_period'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/live': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Upgrades to the WebSocket of live updates. The client authenticates in its first message. */
    get: operations['open_live_socket'];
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
  '/me/email': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Changes the caller's email address, to which reset codes are sent. */
    put: operations['change_email'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/milestones': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a person's own and faculty ratings for each subcompetency and review period. */
    get: operations['get_milestone_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notification-preferences': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's notification categories and device tokens. */
    get: operations['get_notification_preferences'];
    /** Turns each notification category on or off. */
    put: operations['save_notification_preferences'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's notifications, newest first. */
    get: operations['list_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks all of the caller's notifications as read. */
    post: operations['mark_all_notifications_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/unread-count': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts the caller's unread notifications. */
    get: operations['count_unread_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks a notification as read, with the caller's others about the same record. */
    post: operations['mark_notification_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/on-demand-templates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the on-demand templates of a program in the caller's institution, by name. */
    get: operations['list_on_demand_templates'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/patient-logs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists one person's patient logs, newest first. */
    get: operations['list_patient_logs'];
    put?: never;
    /** Creates or edits one of the caller's patient logs. */
    post: operations['save_patient_log'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/patient-logs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a patient log to its owner, its supervisor or an administrator. */
    get: operations['get_patient_log'];
    put?: never;
    post?: never;
    /** Deletes one of the caller's patient logs, unless it is verified. */
    delete: operations['delete_patient_log'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/patient-logs/{id}/reject': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Rejects a pending patient log as its supervisor or an administrator. */
    post: operations['reject_patient_log'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/patient-logs/{id}/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verifies a pending patient log as its supervisor or an administrator. */
    post: operations['verify_patient_log'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pending-logs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the pending logs that name the caller as supervisor, oldest first. */
    get: operations['list_supervised_pending_logs'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pending-logs/reject': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Rejects all of the logs with one reason, or none. */
    post: operations['reject_logs'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pending-logs/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verifies all of the logs, each procedure in its logged role, or none. */
    post: operations['verify_logs'];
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
  '/procedure-logs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists one person's procedure logs, newest first. */
    get: operations['list_procedure_logs'];
    put?: never;
    /** Creates or edits one of the caller's procedure logs. */
    post: operations['save_procedure_log'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/procedure-logs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a procedure log to its owner, its supervisor or an administrator. */
    get: operations['get_procedure_log'];
    put?: never;
    post?: never;
    /** Deletes one of the caller's procedure logs, unless it is verified. */
    delete: operations['delete_procedure_log'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/procedure-logs/{id}/reject': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Rejects a pending procedure log as its supervisor or an administrator. */
    post: operations['reject_procedure_log'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/procedure-logs/{id}/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verifies a pending procedure log as its supervisor or an administrator. */
    post: operations['verify_procedure_log'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/procedure-types': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the procedure types of the caller's program by name, archived ones included. */
    get: operations['list_procedure_types'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/quiz-attempts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's quizzes: those still to take, then the submitted ones. */
    get: operations['list_own_quiz_attempts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/quiz-attempts/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a quiz attempt to its learner or their administrator. */
    get: operations['get_quiz_attempt'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/quiz-attempts/{id}/submit': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Submits and scores the caller's only attempt. Repeating the same answers changes nothing and
     *     returns the result again; different answers get 409 `record_locked`.
     */
    post: operations['submit_quiz_attempt'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/schedule-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's entries and their program's conferences that touch the dates, by start. */
    get: operations['list_own_schedule_entries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/self-assessments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Starts a self-assessment for the calling trainee, or returns their unfinished one. */
    post: operations['start_self_assessment'];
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
  '/threads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's threads, most recently active first. */
    get: operations['list_threads'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a thread that the caller started or received. */
    get: operations['get_thread'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads/{id}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the messages of a thread that the caller sent or received, newest first. */
    get: operations['list_thread_messages'];
    put?: never;
    /** Sends a reply. That of a recipient goes to the thread's author only. */
    post: operations['reply_to_thread'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads/{id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks the thread's messages up to `lastMessageId`, and its notifications, as read. */
    post: operations['mark_thread_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trainee-summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Returns a trainee's results in one review period. The trainee and their administrators get the
     *     same summary, so a copy can be handed over without revealing anonymous answers.
     */
    get: operations['get_trainee_summary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/upcoming-handouts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the handouts of each of the program's conferences from a day ago to a week ahead. */
    get: operations['list_upcoming_handouts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/violations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's violations, newest first. */
    get: operations['list_own_violations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/violations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a violation to its owner or their administrator. */
    get: operations['get_violation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/violations/{id}/explanation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Sets the owner's explanation of a violation. */
    put: operations['explain_violation'];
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
    AcademicYearAdvance: {
      /** Format: int32 */
      advancedCount: number;
      /** Format: int32 */
      graduatedCount: number;
      /** Format: int32 */
      heldCount: number;
      /** Format: uuid */
      id: string;
    };
    AcademicYearPreview: {
      /** Format: date-time */
      lastAdvancedAt?: string | null;
      trainees: components['schemas']['YearEndTrainee'][];
    };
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
    AdvanceYearRequest: {
      decisions: components['schemas']['YearEndDecision'][];
      /**
       * Format: uuid
       * @description A repeated id returns the first result and changes nothing.
       */
      id: string;
    };
    /** @enum {string} */
    AgeBand: 'under_1' | '1_11' | '12_17' | '18_64' | '65_plus';
    Answer: number | string;
    AnswerCount: {
      answer: components['schemas']['Answer'];
      count: number;
    };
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
    AssignQuizRequest: {
      /** Format: date-time */
      dueAt: string;
      /** Format: uuid */
      templateId: string;
      userIds: string[];
    };
    Attendance: {
      /** Format: date-time */
      at: string;
      /** Format: date-time */
      conferenceStart: string;
      conferenceTitle: string;
      /** Format: uuid */
      id: string;
      isConferenceCancelled: boolean;
      method: components['schemas']['AttendanceMethod'];
      /** Format: uuid */
      recordedBy: string;
      /**
       * Format: uuid
       * @description The conference's id.
       */
      sessionId: string;
      /** Format: uuid */
      userId: string;
      userName: string;
      /** Format: uuid */
      userProgramId: string;
    };
    /** @enum {string} */
    AttendanceMethod: 'qr' | 'code' | 'admin';
    AttendanceRate: {
      /** Format: int64 */
      attendedCount: number;
      displayName: string;
      /**
       * Format: int64
       * @description The conferences that the person attended, or missed and whose check-in has closed.
       */
      expectedCount: number;
      /** Format: int32 */
      pgyLevel?: number | null;
      roles: components['schemas']['Role'][];
      /** Format: uuid */
      userId: string;
    };
    CalendarFeed: {
      /** @description Null while the feed is off. */
      url?: string | null;
    };
    CancelConferenceRequest: {
      /** @description Also cancels the later conferences of the series. */
      includesFollowing?: boolean;
    };
    /** @enum {string} */
    CareSetting: 'inpatient' | 'outpatient' | 'emergency' | 'icu' | 'operating_room' | 'other';
    ChangeEmailRequest: {
      currentPassword: string;
      email: string;
    };
    ChangePasswordRequest: {
      currentPassword: string;
      newPassword: string;
    };
    /** @description Either `sessionId` and `qrToken` from the QR code, or the typed `code`. */
    CheckInRequest: {
      code?: string | null;
      qrToken?: string | null;
      /** Format: uuid */
      sessionId?: string | null;
    };
    /** @description Both ends are inclusive. */
    CheckInWindow: {
      /** Format: date-time */
      closesAt: string;
      /** Format: date-time */
      opensAt: string;
    };
    CmeCredit: {
      /** Format: uuid */
      conferenceId: string;
      /** Format: double */
      creditHours: number;
      /**
       * Format: date
       * @description The conference's date in its program's time zone. It decides the year of the credit.
       */
      date: string;
      /** Format: uuid */
      evaluationId: string;
      /** @description False until the evaluation is submitted. */
      isEarned: boolean;
      /** Format: date-time */
      start: string;
      title: string;
      topic?: string | null;
    };
    CmeYearTotal: {
      /** Format: double */
      earnedHours: number;
      /**
       * Format: double
       * @description The hours that wait for an evaluation.
       */
      pendingHours: number;
      /** Format: int32 */
      year: number;
    };
    CommonLogFields: {
      ageBand: components['schemas']['AgeBand'];
      /** Format: date */
      date: string;
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      revision: number;
      /** Format: uuid */
      supervisorId?: string | null;
      /**
       * @description The IANA zone in which `date` must not be in the future; the program's by default.
       * @example America/New_York
       */
      timeZone?: string | null;
      /** Format: uuid */
      writeId: string;
    };
    /** @description The means over a competency's rated subcompetencies. */
    CompetencyLevels: {
      abbreviation: string;
      /** Format: double */
      facultyLevel?: number | null;
      name: string;
      /** Format: double */
      selfLevel?: number | null;
      subcompetencyIds: string[];
    };
    CompetencyReport: {
      /** @description Pending and verified logs. A verified log counts under its `verifiedRole`. */
      countsByRole: components['schemas']['ProcedureRoleCounts'];
      isArchived: boolean;
      isThresholdMet: boolean;
      /** @description The name of the procedure type. */
      procedureType: string;
      /** Format: uuid */
      procedureTypeId: string;
      /** Format: int32 */
      requiredCount: number;
      verifiedCountsByRole: components['schemas']['ProcedureRoleCounts'];
    };
    CompleteLearningRequest: {
      note?: string | null;
    };
    /** @description What anyone in the institution can read. It never holds the code or the token. */
    Conference: {
      /**
       * Format: date-time
       * @description When the caller's attendance was recorded.
       */
      attendedAt?: string | null;
      checkInWindow: components['schemas']['CheckInWindow'];
      /** Format: double */
      cmeCreditHours?: number | null;
      /**
       * Format: uuid
       * @description The CME evaluation that the caller's attendance assigned.
       */
      cmeEvaluationId?: string | null;
      cmeEvaluationStatus?: components['schemas']['EvaluationStatus'] | null;
      /** Format: uuid */
      cmeTemplateId?: string | null;
      /** Format: date-time */
      end: string;
      handoutIds: string[];
      /** Format: uuid */
      id: string;
      isCancelled: boolean;
      location: string;
      /** Format: uuid */
      programId: string;
      programName: string;
      /**
       * Format: uuid
       * @description Shared by the conferences of one weekly repeat.
       */
      seriesId?: string | null;
      speaker?: string | null;
      /** Format: date-time */
      start: string;
      title: string;
      topic?: string | null;
    };
    ConferenceDetails: {
      /** Format: double */
      cmeCreditHours?: number | null;
      /**
       * Format: uuid
       * @description A template of kind `cme`. Give it together with `cmeCreditHours`, or neither.
       */
      cmeTemplateId?: string | null;
      /** Format: date-time */
      end: string;
      location: string;
      speaker?: string | null;
      /** Format: date-time */
      start: string;
      title: string;
      topic?: string | null;
    };
    ConferenceHandouts: {
      /** Format: uuid */
      conferenceId: string;
      handouts: components['schemas']['Document'][];
    };
    Correspondent: {
      displayName: string;
      /** Format: uuid */
      id: string;
      isActive: boolean;
    };
    CreateConferenceRequest: components['schemas']['ConferenceDetails'] & {
      /**
       * Format: date
       * @description Repeats the conference weekly up to this date, inclusive.
       */
      repeatUntil?: string | null;
    };
    CreateScheduleEntriesRequest: components['schemas']['ScheduleEntryRequest'] & {
      userIds: string[];
    };
    CreatedUser: components['schemas']['User'] & components['schemas']['IssuedSetupCode'];
    DeviceTokenRequest: {
      token: string;
    };
    /** @description A stored file. Neither the record nor its content ever changes. */
    Document: {
      /** Format: int64 */
      byteCount: number;
      /** Format: uuid */
      conferenceId?: string | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      id: string;
      kind: components['schemas']['DocumentKind'];
      mimeType: string;
      name: string;
      /** Format: uuid */
      ownerId?: string | null;
      /** @description The content's path, relative to the API's base URL. It needs the bearer token. */
      url: string;
    };
    /** @description Describes the request body in the OpenAPI document. */
    DocumentForm: {
      /**
       * Format: binary
       * @description The form's only part, of at most 25 MiB.
       */
      file: string;
    };
    /** @enum {string} */
    DocumentKind: 'portfolio' | 'handout' | 'attachment';
    DueDateRequest: {
      /** Format: date-time */
      dueAt: string;
    };
    DutyEntry: {
      /** Format: date-time */
      end: string;
      /** Format: uuid */
      id: string;
      rejectionReason?: string | null;
      /** Format: date-time */
      reviewedAt?: string | null;
      reviewerName?: string | null;
      /** Format: int32 */
      revision: number;
      shiftType: components['schemas']['ShiftType'];
      /** Format: date-time */
      start: string;
      status: components['schemas']['VerificationStatus'];
      /** Format: uuid */
      userId: string;
    };
    DutyEntryReference: {
      /** Format: uuid */
      id: string;
      /**
       * Format: int32
       * @description The revision that the administrator read.
       */
      revision: number;
    };
    /** @enum {string} */
    DutyRule:
      | 'weekly_average'
      | 'shift_length'
      | 'short_rest'
      | 'days_off'
      | 'post_call_rest'
      | 'call_frequency'
      | 'intern_moonlighting';
    /** @description A program's limits. */
    DutyRules: {
      /** Format: int32 */
      avgWeeks: number;
      /**
       * Format: int32
       * @description 3 allows call every third night, averaged over the window.
       */
      callIntervalNights: number;
      /** Format: int32 */
      daysOffPer7: number;
      isInternMoonlightingAllowed: boolean;
      /** Format: int32 */
      maxShiftHours: number;
      /** Format: int32 */
      maxWeeklyAvg: number;
      /** Format: int32 */
      minPostCallRestHours: number;
      /** Format: int32 */
      minRestHours: number;
    };
    DutySuggestion: {
      /** Format: date-time */
      end: string;
      /**
       * Format: uuid
       * @description The id of the schedule entry.
       */
      id: string;
      shiftType: components['schemas']['ShiftType'];
      /** Format: date-time */
      start: string;
      title: string;
    };
    DutySummary: components['schemas']['WindowTotals'] & {
      /** Format: int32 */
      requiredFreeDayCount: number;
      rules: components['schemas']['DutyRules'];
      /**
       * Format: int64
       * @description The violations that hold and end on or after `windowStart`, reviewed or not.
       */
      violationCount: number;
    };
    DutyTotals: {
      /** Format: double */
      hours: number;
      /** Format: int64 */
      shiftCount: number;
    };
    DutyWeek: {
      /** @description Every entry that starts in the week, of any status, oldest first. */
      entries: components['schemas']['DutyEntry'][];
      hasViolation: boolean;
      /** Format: int32 */
      pgyLevel?: number | null;
      /**
       * Format: double
       * @description The sum of the entries that are not rejected.
       */
      totalHours: number;
      /** Format: uuid */
      userId: string;
      userName: string;
      /**
       * Format: date
       * @description A Monday in the program's time zone.
       */
      weekStart: string;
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
    EvaluationComment: {
      /** Format: uuid */
      evaluationId: string;
      evaluatorName: string;
      /** Format: date */
      observedOn: string;
      question: string;
      text: string;
      title: string;
    };
    /** @enum {string} */
    EvaluationOrigin: 'assignment' | 'request' | 'evaluator' | 'attendance';
    EvaluationPair: {
      /** Format: uuid */
      evaluatorId: string;
      /** Format: uuid */
      subjectId: string;
    };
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
    FeedbackRequest: {
      /** Format: date-time */
      createdAt: string;
      declineReason?: string | null;
      /** Format: date-time */
      dueAt: string;
      evaluatorName: string;
      /**
       * Format: uuid
       * @description Also the evaluation's id.
       */
      id: string;
      /** Format: date */
      observedOn: string;
      status: components['schemas']['FeedbackRequestStatus'];
      title: string;
    };
    /**
     * @description Coarser than an evaluation's status, because a draft and a return are not the subject's to see.
     * @enum {string}
     */
    FeedbackRequestStatus: 'waiting' | 'completed' | 'declined' | 'voided';
    /** @description One breach of one rule. */
    Finding: {
      /** Format: date-time */
      end: string;
      /** Format: double */
      limitValue: number;
      /** Format: double */
      measuredValue: number;
      /**
       * Format: date
       * @description Inclusive.
       */
      periodEnd: string;
      /** Format: date */
      periodStart: string;
      rule: components['schemas']['DutyRule'];
      /**
       * Format: date-time
       * @description The start of the window, work period or rest.
       */
      start: string;
    };
    ForecastPreviewRequest: {
      /** Format: date-time */
      end: string;
      /**
       * Format: uuid
       * @description The schedule entry that is being edited.
       */
      excludedEntryId?: string | null;
      kind: components['schemas']['ScheduledShiftKind'];
      /** Format: date-time */
      start: string;
      userIds: string[];
    };
    /** @description A violation that would appear, or get worse, if the schedule were worked. */
    ForecastWarning: components['schemas']['Finding'] & {
      detail: string;
      /** Format: int32 */
      pgyLevel?: number | null;
      /** @description The last scheduled shift that contributes to it. */
      shift: components['schemas']['ScheduledShift'];
      /** Format: uuid */
      userId: string;
      userName: string;
    };
    ForgotPasswordRequest: {
      institutionCode: string;
      username: string;
    };
    ForgotPasswordResponse: {
      /** @description False if this server sends no mail at all. It says nothing about the account. */
      isMailEnabled: boolean;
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
      /**
       * Format: int32
       * @description Increases with each edit.
       */
      revision: number;
    };
    Home: {
      counts: components['schemas']['TaskCounts'];
      nextTask?: components['schemas']['Task'] | null;
      openCheckIn?: components['schemas']['ScheduleEntry'] | null;
      /** @description The entries that touch today's date in the program's time zone. */
      todaySchedule: components['schemas']['ScheduleEntry'][];
    };
    /** @enum {string} */
    ImportAction: 'create' | 'update' | 'unchanged' | 'delete' | 'error';
    ImportForm: {
      /**
       * Format: binary
       * @description CSV, TSV or XLSX, of at most 5 MiB.
       */
      file: string;
    };
    ImportPeriod:
      | {
          /** Format: date */
          endDate: string;
          /** Format: date */
          startDate: string;
        }
      | {
          /** Format: date-time */
          end: string;
          /** Format: date-time */
          start: string;
        };
    ImportResult: {
      /** @description The schedule entries that `replace` removes. */
      deletions: components['schemas']['ImportRow'][];
      /** @description The number of created accounts whose code is also sent by mail. */
      mailedCount: number;
      rows: components['schemas']['ImportRow'][];
      /** @description A CSV file with the setup code of each created account. */
      setupCodesCsv?: string | null;
      /** @description The duty-hour limits that the resulting schedule would break. */
      warnings: components['schemas']['ForecastWarning'][];
    };
    /** @description What the import does with one row of the file. */
    ImportRow: {
      action: components['schemas']['ImportAction'];
      /** @description The heading of the cell that has an error. */
      column?: string | null;
      description?: string | null;
      /** @description The cause of an error, or a remark on another action. */
      message?: string | null;
      period?: components['schemas']['ImportPeriod'] | null;
      /**
       * Format: int32
       * @description As a spreadsheet shows it. Null for a deletion.
       */
      rowNumber?: number | null;
      /** @description Of an account that the import created. */
      setupCode?: string | null;
      title: string;
    };
    ImportSample: {
      csv: string;
    };
    IssuedSetupCode: {
      institutionCode: string;
      isMailed: boolean;
      /** @description Null for a reset code that goes by mail. */
      setupCode?: string | null;
    };
    LearnerProgress: {
      /** Format: uuid */
      assignmentId: string;
      /** Format: date-time */
      completedAt?: string | null;
      displayName: string;
      note?: string | null;
      /** Format: uuid */
      userId: string;
    };
    /** @description One learner's copy of a learning material. */
    LearningAssignment: {
      attachmentIds: string[];
      attachments: components['schemas']['Document'][];
      body: string;
      /** Format: date-time */
      completedAt?: string | null;
      /** Format: date-time */
      dueAt: string;
      /** Format: uuid */
      id: string;
      note?: string | null;
      status: components['schemas']['LearningStatus'];
      title: string;
      /** Format: uuid */
      userId: string;
    };
    LearningMaterial: {
      attachments: components['schemas']['Document'][];
      body: string;
      /** Format: date-time */
      dueAt: string;
      /** Format: uuid */
      id: string;
      /** @description Those who have not finished come first. */
      learners: components['schemas']['LearnerProgress'][];
      /** Format: int32 */
      revision: number;
      title: string;
    };
    LearningMaterialSummary: {
      /** Format: int64 */
      assignedCount: number;
      /** Format: int64 */
      completedCount: number;
      /** Format: date-time */
      dueAt: string;
      /** Format: uuid */
      id: string;
      title: string;
    };
    /** @enum {string} */
    LearningStatus: 'assigned' | 'complete';
    LeavePeriod: {
      /**
       * Format: date
       * @description Inclusive.
       */
      endDate: string;
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      revision: number;
      /** Format: date */
      startDate: string;
      /** Format: uuid */
      userId: string;
    };
    LogPeople: {
      reviewerName?: string | null;
      supervisorName?: string | null;
      userName: string;
    };
    LogReference: {
      /** Format: uuid */
      id: string;
      /**
       * Format: int32
       * @description The revision that the reviewer read.
       */
      revision: number;
      type: components['schemas']['LogType'];
    };
    /**
     * @description Spelled like the `TaskType` of the log's verification task.
     * @enum {string}
     */
    LogType: 'procedure' | 'patient_log';
    /** @description A conference as the administrators of its program see it. The counts leave the caller out. */
    ManagedConference: components['schemas']['Conference'] & {
      /** Format: int64 */
      attendedTraineeCount: number;
      /**
       * Format: int64
       * @description Everyone who attended, whatever their role or program.
       */
      attendeeCount: number;
      code: string;
      /** Format: int64 */
      expectedTraineeCount: number;
      qrToken: string;
    };
    MarkThreadReadRequest: {
      /**
       * Format: uuid
       * @description The newest message that the caller has seen.
       */
      lastMessageId: string;
    };
    /** @description A user as the administrators of their program see them. */
    Member: {
      /**
       * Format: date-time
       * @description When the user first set a password.
       */
      activatedAt?: string | null;
      displayName: string;
      email?: string | null;
      /** Format: date-time */
      graduatedAt?: string | null;
      /** @description False for a new account, and after a reset. */
      hasPassword: boolean;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      institutionId: string;
      isActive: boolean;
      /** Format: int32 */
      pgyLevel?: number | null;
      /** Format: uuid */
      programId: string;
      roles: components['schemas']['Role'][];
      /**
       * Format: date-time
       * @description Absent unless the user has an unused, unexpired setup code.
       */
      setupCodeExpiresAt?: string | null;
      username: string;
    };
    /** @description An absent field keeps its value. `null` clears `email` and `pgyLevel`. */
    MemberChanges: {
      displayName?: string | null;
      /** @description Refused after activation. */
      email?: string | null;
      isActive?: boolean | null;
      /** Format: int32 */
      pgyLevel?: number | null;
      roles?: components['schemas']['Role'][] | null;
      /** @description Refused after activation. */
      username?: string | null;
    };
    Message: {
      body: string;
      /** Format: uuid */
      fromId: string;
      fromName: string;
      /** Format: uuid */
      id: string;
      /** @description Sent by the thread's author to all of its recipients. */
      isToEveryone: boolean;
      readBy: string[];
      /** Format: date-time */
      sentAt: string;
      /** Format: uuid */
      threadId: string;
      /** @description Complete for the sender. A recipient finds only their own id here and in `readBy`. */
      toIds: string[];
    };
    MilestonePeriod: {
      competencies: components['schemas']['CompetencyLevels'][];
      /** Format: date */
      endDate: string;
      /** @description Whether anonymous evaluations contribute. Always false for the subject. */
      hasAnonymousRatings: boolean;
      /** @description One for each of the report's `subcompetencies`, in the same order. */
      ratings: components['schemas']['MilestoneRating'][];
      /**
       * Format: uuid
       * @description The evaluation from which each `selfLevel` comes.
       */
      selfAssessmentId?: string | null;
      /** Format: date */
      startDate: string;
    };
    MilestoneRating: {
      /** @description Faculty answers of `below_level_1`, which have no number and are not in the mean. */
      belowLevel1Count: number;
      /**
       * Format: double
       * @description The mean of `facultyRatingCount` numeric answers.
       */
      facultyLevel?: number | null;
      facultyRatingCount: number;
      /** Format: double */
      selfLevel?: number | null;
      /** Format: uuid */
      subcompetencyId: string;
    };
    MilestoneReport: {
      /** @description The current period and each period with a rating, newest first. */
      periods: components['schemas']['MilestonePeriod'][];
      /** @description The active subcompetencies and the archived ones with a rating, grouped by competency. */
      subcompetencies: components['schemas']['Subcompetency'][];
      subject: components['schemas']['Person'];
      /**
       * Format: uuid
       * @description The evaluation that the subject can continue. Always null for other readers.
       */
      unfinishedSelfAssessmentId?: string | null;
    };
    NewFeedbackRequest: {
      /** Format: uuid */
      evaluatorId: string;
      /**
       * Format: uuid
       * @description Becomes the evaluation's id. Repeating it creates no second request.
       */
      id: string;
      /**
       * Format: date
       * @description Defaults to today.
       */
      observedOn?: string | null;
      /** Format: uuid */
      templateId: string;
    };
    NewMessage: {
      body: string;
      /**
       * Format: uuid
       * @description Chosen by the client. Repeating a request with the same id sends nothing more.
       */
      id: string;
      /**
       * Format: uuid
       * @description The one recipient whom the thread's author answers; all of them by default.
       */
      toId?: string | null;
    };
    NewProcedureType: {
      name: string;
      /** Format: int32 */
      requiredCount: number;
    };
    NewThread: {
      body: string;
      /**
       * Format: uuid
       * @description Chosen by the client. Repeating a request with the same id sends nothing more.
       */
      id: string;
      subject: string;
      /** @description The caller's own id is ignored. */
      toIds: string[];
    };
    NewUser: {
      displayName: string;
      email?: string | null;
      /** Format: int32 */
      pgyLevel?: number | null;
      roles: components['schemas']['Role'][];
      username: string;
    };
    Notification: {
      body: string;
      category: components['schemas']['NotificationCategory'];
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      id: string;
      kind: components['schemas']['NotificationKind'];
      /** Format: date-time */
      readAt?: string | null;
      /** Format: uuid */
      recordId: string;
      title: string;
      /** Format: uuid */
      userId: string;
    };
    /** @enum {string} */
    NotificationCategory:
      'evaluations' | 'cme' | 'procedures' | 'patient_logs' | 'messages' | 'pd_inbox' | 'learning';
    /**
     * @description What happened. It decides the category, and the screen on which the app opens `recordId`.
     * @enum {string}
     */
    NotificationKind:
      | 'evaluation_assigned'
      | 'evaluation_requested'
      | 'evaluation_returned'
      | 'evaluation_declined'
      | 'evaluation_ready_to_sign'
      | 'evaluation_received'
      | 'evaluation_due'
      | 'cme_assigned'
      | 'cme_due'
      | 'procedure_to_verify'
      | 'procedure_verified'
      | 'procedure_rejected'
      | 'patient_log_to_verify'
      | 'patient_log_verified'
      | 'patient_log_rejected'
      | 'message_received'
      | 'evaluation_completed'
      | 'violation_detected'
      | 'learning_assigned'
      | 'learning_due'
      | 'quiz_assigned'
      | 'quiz_due';
    NotificationPreferences: components['schemas']['NotificationToggles'] & {
      deviceTokens: string[];
      /** Format: uuid */
      userId: string;
    };
    NotificationToggles: {
      cme: boolean;
      evaluations: boolean;
      learning: boolean;
      messages: boolean;
      patientLogs: boolean;
      pdInbox: boolean;
      procedures: boolean;
    };
    OnDemandTemplate: {
      competency?: string | null;
      /** Format: uuid */
      id: string;
      kind: components['schemas']['TemplateKind'];
      name: string;
      /**
       * Format: uuid
       * @description Identifies this version of `questions`.
       */
      questionSetId: string;
      questions: components['schemas']['Question'][];
    };
    Page_Attendance: {
      items: {
        /** Format: date-time */
        at: string;
        /** Format: date-time */
        conferenceStart: string;
        conferenceTitle: string;
        /** Format: uuid */
        id: string;
        isConferenceCancelled: boolean;
        method: components['schemas']['AttendanceMethod'];
        /** Format: uuid */
        recordedBy: string;
        /**
         * Format: uuid
         * @description The conference's id.
         */
        sessionId: string;
        /** Format: uuid */
        userId: string;
        userName: string;
        /** Format: uuid */
        userProgramId: string;
      }[];
      nextCursor?: string | null;
    };
    Page_AttendanceRate: {
      items: {
        /** Format: int64 */
        attendedCount: number;
        displayName: string;
        /**
         * Format: int64
         * @description The conferences that the person attended, or missed and whose check-in has closed.
         */
        expectedCount: number;
        /** Format: int32 */
        pgyLevel?: number | null;
        roles: components['schemas']['Role'][];
        /** Format: uuid */
        userId: string;
      }[];
      nextCursor?: string | null;
    };
    Page_CmeCredit: {
      items: {
        /** Format: uuid */
        conferenceId: string;
        /** Format: double */
        creditHours: number;
        /**
         * Format: date
         * @description The conference's date in its program's time zone. It decides the year of the credit.
         */
        date: string;
        /** Format: uuid */
        evaluationId: string;
        /** @description False until the evaluation is submitted. */
        isEarned: boolean;
        /** Format: date-time */
        start: string;
        title: string;
        topic?: string | null;
      }[];
      nextCursor?: string | null;
    };
    Page_CmeYearTotal: {
      items: {
        /** Format: double */
        earnedHours: number;
        /**
         * Format: double
         * @description The hours that wait for an evaluation.
         */
        pendingHours: number;
        /** Format: int32 */
        year: number;
      }[];
      nextCursor?: string | null;
    };
    Page_CompetencyReport: {
      items: {
        /** @description Pending and verified logs. A verified log counts under its `verifiedRole`. */
        countsByRole: components['schemas']['ProcedureRoleCounts'];
        isArchived: boolean;
        isThresholdMet: boolean;
        /** @description The name of the procedure type. */
        procedureType: string;
        /** Format: uuid */
        procedureTypeId: string;
        /** Format: int32 */
        requiredCount: number;
        verifiedCountsByRole: components['schemas']['ProcedureRoleCounts'];
      }[];
      nextCursor?: string | null;
    };
    Page_Conference: {
      items: {
        /**
         * Format: date-time
         * @description When the caller's attendance was recorded.
         */
        attendedAt?: string | null;
        checkInWindow: components['schemas']['CheckInWindow'];
        /** Format: double */
        cmeCreditHours?: number | null;
        /**
         * Format: uuid
         * @description The CME evaluation that the caller's attendance assigned.
         */
        cmeEvaluationId?: string | null;
        cmeEvaluationStatus?: components['schemas']['EvaluationStatus'] | null;
        /** Format: uuid */
        cmeTemplateId?: string | null;
        /** Format: date-time */
        end: string;
        handoutIds: string[];
        /** Format: uuid */
        id: string;
        isCancelled: boolean;
        location: string;
        /** Format: uuid */
        programId: string;
        programName: string;
        /**
         * Format: uuid
         * @description Shared by the conferences of one weekly repeat.
         */
        seriesId?: string | null;
        speaker?: string | null;
        /** Format: date-time */
        start: string;
        title: string;
        topic?: string | null;
      }[];
      nextCursor?: string | null;
    };
    Page_ConferenceHandouts: {
      items: {
        /** Format: uuid */
        conferenceId: string;
        handouts: components['schemas']['Document'][];
      }[];
      nextCursor?: string | null;
    };
    Page_Document: {
      items: {
        /** Format: int64 */
        byteCount: number;
        /** Format: uuid */
        conferenceId?: string | null;
        /** Format: date-time */
        createdAt: string;
        /** Format: uuid */
        id: string;
        kind: components['schemas']['DocumentKind'];
        mimeType: string;
        name: string;
        /** Format: uuid */
        ownerId?: string | null;
        /** @description The content's path, relative to the API's base URL. It needs the bearer token. */
        url: string;
      }[];
      nextCursor?: string | null;
    };
    Page_DutyEntry: {
      items: {
        /** Format: date-time */
        end: string;
        /** Format: uuid */
        id: string;
        rejectionReason?: string | null;
        /** Format: date-time */
        reviewedAt?: string | null;
        reviewerName?: string | null;
        /** Format: int32 */
        revision: number;
        shiftType: components['schemas']['ShiftType'];
        /** Format: date-time */
        start: string;
        status: components['schemas']['VerificationStatus'];
        /** Format: uuid */
        userId: string;
      }[];
      nextCursor?: string | null;
    };
    Page_DutySuggestion: {
      items: {
        /** Format: date-time */
        end: string;
        /**
         * Format: uuid
         * @description The id of the schedule entry.
         */
        id: string;
        shiftType: components['schemas']['ShiftType'];
        /** Format: date-time */
        start: string;
        title: string;
      }[];
      nextCursor?: string | null;
    };
    Page_DutyWeek: {
      items: {
        /** @description Every entry that starts in the week, of any status, oldest first. */
        entries: components['schemas']['DutyEntry'][];
        hasViolation: boolean;
        /** Format: int32 */
        pgyLevel?: number | null;
        /**
         * Format: double
         * @description The sum of the entries that are not rejected.
         */
        totalHours: number;
        /** Format: uuid */
        userId: string;
        userName: string;
        /**
         * Format: date
         * @description A Monday in the program's time zone.
         */
        weekStart: string;
      }[];
      nextCursor?: string | null;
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
    Page_FeedbackRequest: {
      items: {
        /** Format: date-time */
        createdAt: string;
        declineReason?: string | null;
        /** Format: date-time */
        dueAt: string;
        evaluatorName: string;
        /**
         * Format: uuid
         * @description Also the evaluation's id.
         */
        id: string;
        /** Format: date */
        observedOn: string;
        status: components['schemas']['FeedbackRequestStatus'];
        title: string;
      }[];
      nextCursor?: string | null;
    };
    Page_ForecastWarning: {
      items: (components['schemas']['Finding'] & {
        detail: string;
        /** Format: int32 */
        pgyLevel?: number | null;
        /** @description The last scheduled shift that contributes to it. */
        shift: components['schemas']['ScheduledShift'];
        /** Format: uuid */
        userId: string;
        userName: string;
      })[];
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
        /**
         * Format: int32
         * @description Increases with each edit.
         */
        revision: number;
      }[];
      nextCursor?: string | null;
    };
    Page_LearningMaterialSummary: {
      items: {
        /** Format: int64 */
        assignedCount: number;
        /** Format: int64 */
        completedCount: number;
        /** Format: date-time */
        dueAt: string;
        /** Format: uuid */
        id: string;
        title: string;
      }[];
      nextCursor?: string | null;
    };
    Page_LeavePeriod: {
      items: {
        /**
         * Format: date
         * @description Inclusive.
         */
        endDate: string;
        /** Format: uuid */
        id: string;
        /** Format: int32 */
        revision: number;
        /** Format: date */
        startDate: string;
        /** Format: uuid */
        userId: string;
      }[];
      nextCursor?: string | null;
    };
    Page_ManagedConference: {
      items: (components['schemas']['Conference'] & {
        /** Format: int64 */
        attendedTraineeCount: number;
        /**
         * Format: int64
         * @description Everyone who attended, whatever their role or program.
         */
        attendeeCount: number;
        code: string;
        /** Format: int64 */
        expectedTraineeCount: number;
        qrToken: string;
      })[];
      nextCursor?: string | null;
    };
    Page_Member: {
      items: {
        /**
         * Format: date-time
         * @description When the user first set a password.
         */
        activatedAt?: string | null;
        displayName: string;
        email?: string | null;
        /** Format: date-time */
        graduatedAt?: string | null;
        /** @description False for a new account, and after a reset. */
        hasPassword: boolean;
        /** Format: uuid */
        id: string;
        /** Format: uuid */
        institutionId: string;
        isActive: boolean;
        /** Format: int32 */
        pgyLevel?: number | null;
        /** Format: uuid */
        programId: string;
        roles: components['schemas']['Role'][];
        /**
         * Format: date-time
         * @description Absent unless the user has an unused, unexpired setup code.
         */
        setupCodeExpiresAt?: string | null;
        username: string;
      }[];
      nextCursor?: string | null;
    };
    Page_Message: {
      items: {
        body: string;
        /** Format: uuid */
        fromId: string;
        fromName: string;
        /** Format: uuid */
        id: string;
        /** @description Sent by the thread's author to all of its recipients. */
        isToEveryone: boolean;
        readBy: string[];
        /** Format: date-time */
        sentAt: string;
        /** Format: uuid */
        threadId: string;
        /** @description Complete for the sender. A recipient finds only their own id here and in `readBy`. */
        toIds: string[];
      }[];
      nextCursor?: string | null;
    };
    Page_Notification: {
      items: {
        body: string;
        category: components['schemas']['NotificationCategory'];
        /** Format: date-time */
        createdAt: string;
        /** Format: uuid */
        id: string;
        kind: components['schemas']['NotificationKind'];
        /** Format: date-time */
        readAt?: string | null;
        /** Format: uuid */
        recordId: string;
        title: string;
        /** Format: uuid */
        userId: string;
      }[];
      nextCursor?: string | null;
    };
    Page_OnDemandTemplate: {
      items: {
        competency?: string | null;
        /** Format: uuid */
        id: string;
        kind: components['schemas']['TemplateKind'];
        name: string;
        /**
         * Format: uuid
         * @description Identifies this version of `questions`.
         */
        questionSetId: string;
        questions: components['schemas']['Question'][];
      }[];
      nextCursor?: string | null;
    };
    Page_PatientLog: {
      items: (components['schemas']['PatientLogRow'] & components['schemas']['LogPeople'])[];
      nextCursor?: string | null;
    };
    Page_PendingLog: {
      items: {
        /** Format: date-time */
        createdAt: string;
        /** Format: date */
        date: string;
        /** Format: uuid */
        id: string;
        /** Format: int32 */
        revision: number;
        role?: components['schemas']['ProcedureRole'] | null;
        setting?: components['schemas']['CareSetting'] | null;
        supervisorName?: string | null;
        /** @description The procedure's name, or the diagnosis. */
        title: string;
        type: components['schemas']['LogType'];
        /** Format: uuid */
        userId: string;
        userName: string;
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
    Page_ProcedureLog: {
      items: (components['schemas']['ProcedureLogRow'] &
        components['schemas']['LogPeople'] & {
          /** @description The name of the procedure type. */
          procedureType: string;
        })[];
      nextCursor?: string | null;
    };
    Page_ProcedureType: {
      items: {
        /** Format: uuid */
        id: string;
        /** @description An archived type keeps its logs and is not offered for new ones. */
        isArchived: boolean;
        name: string;
        /** Format: int32 */
        requiredCount: number;
      }[];
      nextCursor?: string | null;
    };
    Page_ProgramScheduleEntry: {
      items: {
        /** Format: date-time */
        end: string;
        /** Format: date */
        endDate?: string | null;
        /** Format: uuid */
        id: string;
        kind: components['schemas']['ScheduleKind'];
        location?: string | null;
        /** Format: uuid */
        rotationId?: string | null;
        /** Format: date-time */
        start: string;
        /** Format: date */
        startDate?: string | null;
        title: string;
        /** Format: uuid */
        userId: string;
        userName: string;
      }[];
      nextCursor?: string | null;
    };
    Page_QuizAttemptSummary: {
      items: {
        /** Format: date-time */
        dueAt: string;
        /** Format: uuid */
        id: string;
        /** Format: uuid */
        programId: string;
        /** Format: int32 */
        questionCount: number;
        /**
         * Format: double
         * @description The percentage of multiple-choice questions answered correctly, from 0 to 100.
         */
        score?: number | null;
        /** Format: date-time */
        submittedAt?: string | null;
        /** Format: uuid */
        templateId: string;
        title: string;
        /** Format: uuid */
        userId: string;
        userName: string;
      }[];
      nextCursor?: string | null;
    };
    Page_QuizTotals: {
      items: {
        /** Format: int64 */
        assignedCount: number;
        isArchived: boolean;
        /** Format: double */
        meanScore?: number | null;
        /** Format: int64 */
        overdueCount: number;
        /** Format: int64 */
        submittedCount: number;
        /** Format: uuid */
        templateId: string;
        title: string;
      }[];
      nextCursor?: string | null;
    };
    Page_RotationBlock: {
      items: {
        /** Format: date */
        endDate: string;
        /** Format: date */
        startDate: string;
      }[];
      nextCursor?: string | null;
    };
    Page_RotationPair: {
      items: {
        /** Format: uuid */
        evaluatorId: string;
        evaluatorName: string;
        /** @description Always false if the caller is the subject. */
        isAssigned: boolean;
        /**
         * Format: int64
         * @description The dates in the range on which both were on the rotation.
         */
        sharedDayCount: number;
        /** Format: uuid */
        subjectId: string;
        subjectName: string;
      }[];
      nextCursor?: string | null;
    };
    Page_RotationSummary: {
      items: {
        /**
         * Format: int64
         * @description The number of people who are on the rotation now.
         */
        currentPersonCount: number;
        /** Format: uuid */
        id: string;
        name: string;
      }[];
      nextCursor?: string | null;
    };
    Page_ScheduleEntry: {
      items: {
        /** Format: date-time */
        attendedAt?: string | null;
        checkInWindow?: components['schemas']['CheckInWindow'] | null;
        /** Format: date-time */
        end: string;
        /**
         * Format: date
         * @description Rotations only. Inclusive.
         */
        endDate?: string | null;
        /** Format: uuid */
        id: string;
        isCancelled: boolean;
        kind: components['schemas']['ScheduleKind'];
        location?: string | null;
        /**
         * Format: uuid
         * @description Conferences only.
         */
        sessionId?: string | null;
        /** Format: date-time */
        start: string;
        /**
         * Format: date
         * @description Rotations only. Show these dates, not `start` and `end`, which shift with the time zone.
         */
        startDate?: string | null;
        title: string;
        /** Format: uuid */
        userId: string;
      }[];
      nextCursor?: string | null;
    };
    Page_Subcompetency: {
      items: {
        code: string;
        competency: string;
        /** Format: uuid */
        id: string;
        isArchived: boolean;
        /** @description Empty, or one for each of levels 1 to 5. */
        levelDescriptions: string[];
        title: string;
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
    Page_TemplateResults: {
      items: {
        evaluationCount: number;
        questions: components['schemas']['QuestionResults'][];
        /** Format: uuid */
        templateId: string;
        title: string;
      }[];
      nextCursor?: string | null;
    };
    Page_ThreadSummary: {
      items: {
        /** Format: uuid */
        authorId: string;
        /** @description The author's name or, for the author, that of the first recipient. */
        correspondentName: string;
        /** Format: uuid */
        id: string;
        lastBodyPreview: string;
        /** Format: uuid */
        lastFromId: string;
        lastFromName: string;
        /** Format: date-time */
        lastSentAt: string;
        /** Format: int32 */
        recipientCount: number;
        subject: string;
        /** Format: int64 */
        unreadCount: number;
      }[];
      nextCursor?: string | null;
    };
    Page_TraineeWithoutHours: {
      items: {
        displayName: string;
        /** Format: uuid */
        id: string;
        /** @description Whether a leave period covers today. */
        isOnLeave: boolean;
        /** Format: date-time */
        lastEntryEnd?: string | null;
        /** Format: int32 */
        pgyLevel?: number | null;
      }[];
      nextCursor?: string | null;
    };
    Page_Violation: {
      items: (components['schemas']['Finding'] & {
        detail: string;
        explanation?: string | null;
        /** Format: uuid */
        id: string;
        /** @description A reviewed violation that no longer holds. */
        isResolved: boolean;
        /** Format: int32 */
        pgyLevel?: number | null;
        reviewed: boolean;
        /** Format: date-time */
        reviewedAt?: string | null;
        /**
         * Format: double
         * @description `measuredValue` at the review. A worse value reopens the violation.
         */
        reviewedValue?: number | null;
        reviewerName?: string | null;
        /** Format: uuid */
        userId: string;
        userName: string;
      })[];
      nextCursor?: string | null;
    };
    PatientLog: components['schemas']['PatientLogRow'] & components['schemas']['LogPeople'];
    PatientLogRow: {
      ageBand: components['schemas']['AgeBand'];
      /** Format: date-time */
      createdAt: string;
      /** Format: date */
      date: string;
      diagnosis: string;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      programId: string;
      rejectionReason?: string | null;
      /** Format: date-time */
      reviewedAt?: string | null;
      /** Format: int32 */
      revision: number;
      setting: components['schemas']['CareSetting'];
      status: components['schemas']['VerificationStatus'];
      /** Format: uuid */
      supervisorId?: string | null;
      /** Format: uuid */
      userId: string;
    };
    PendingLog: {
      /** Format: date-time */
      createdAt: string;
      /** Format: date */
      date: string;
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      revision: number;
      role?: components['schemas']['ProcedureRole'] | null;
      setting?: components['schemas']['CareSetting'] | null;
      supervisorName?: string | null;
      /** @description The procedure's name, or the diagnosis. */
      title: string;
      type: components['schemas']['LogType'];
      /** Format: uuid */
      userId: string;
      userName: string;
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
    ProcedureLog: components['schemas']['ProcedureLogRow'] &
      components['schemas']['LogPeople'] & {
        /** @description The name of the procedure type. */
        procedureType: string;
      };
    ProcedureLogRow: {
      ageBand?: components['schemas']['AgeBand'] | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: date */
      date: string;
      /** Format: uuid */
      id: string;
      isImported: boolean;
      notes: string;
      /** Format: uuid */
      procedureTypeId: string;
      /** Format: uuid */
      programId: string;
      rejectionReason?: string | null;
      /** Format: date-time */
      reviewedAt?: string | null;
      /** Format: int32 */
      revision: number;
      role: components['schemas']['ProcedureRole'];
      status: components['schemas']['VerificationStatus'];
      /** Format: uuid */
      supervisorId?: string | null;
      /** Format: uuid */
      userId: string;
      verifiedRole?: components['schemas']['ProcedureRole'] | null;
    };
    /** @enum {string} */
    ProcedureRole: 'performed' | 'assisted' | 'observed';
    ProcedureRoleCounts: {
      /** Format: int64 */
      assisted: number;
      /** Format: int64 */
      observed: number;
      /** Format: int64 */
      performed: number;
    };
    ProcedureType: {
      /** Format: uuid */
      id: string;
      /** @description An archived type keeps its logs and is not offered for new ones. */
      isArchived: boolean;
      name: string;
      /** Format: int32 */
      requiredCount: number;
    };
    ProcedureTypeChanges: {
      isArchived?: boolean | null;
      name?: string | null;
      /** Format: int32 */
      requiredCount?: number | null;
    };
    /** @description A stored entry, as the administrators of its program see it. */
    ProgramScheduleEntry: {
      /** Format: date-time */
      end: string;
      /** Format: date */
      endDate?: string | null;
      /** Format: uuid */
      id: string;
      kind: components['schemas']['ScheduleKind'];
      location?: string | null;
      /** Format: uuid */
      rotationId?: string | null;
      /** Format: date-time */
      start: string;
      /** Format: date */
      startDate?: string | null;
      title: string;
      /** Format: uuid */
      userId: string;
      userName: string;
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
    QuestionResults: {
      /** @description How often each answer was given. Empty for a `text` question. */
      answerCounts: components['schemas']['AnswerCount'][];
      /** @description The answers to a `text` question, in alphabetical order. */
      comments: string[];
      /**
       * Format: double
       * @description Of the numeric answers to a `scale` or `milestone` question.
       */
      mean?: number | null;
      options?: string[] | null;
      text: string;
      type: components['schemas']['QuestionType'];
    };
    /** @enum {string} */
    QuestionType: 'scale' | 'milestone' | 'text' | 'yesno' | 'choice';
    QuizAttempt: components['schemas']['QuizAttemptSummary'] & {
      /** @description By question id. */
      answers: {
        [key: string]: components['schemas']['Answer'];
      };
      /** @description Without `correctOption` until the attempt is submitted. */
      questions: components['schemas']['Question'][];
    };
    /** @description One person's assignment of a quiz, without its questions and answers. */
    QuizAttemptSummary: {
      /** Format: date-time */
      dueAt: string;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      programId: string;
      /** Format: int32 */
      questionCount: number;
      /**
       * Format: double
       * @description The percentage of multiple-choice questions answered correctly, from 0 to 100.
       */
      score?: number | null;
      /** Format: date-time */
      submittedAt?: string | null;
      /** Format: uuid */
      templateId: string;
      title: string;
      /** Format: uuid */
      userId: string;
      userName: string;
    };
    QuizQuestionResult: {
      /**
       * Format: int64
       * @description The submitted attempts that had this question.
       */
      attemptCount: number;
      /** Format: int64 */
      correctCount: number;
      /** Format: uuid */
      id: string;
      text: string;
    };
    QuizResults: components['schemas']['QuizTotals'] & {
      /** @description The scored questions that the quiz has now. */
      questions: components['schemas']['QuizQuestionResult'][];
    };
    QuizScore: {
      /**
       * Format: uuid
       * @description The attempt's id.
       */
      id: string;
      /**
       * Format: double
       * @description From 0 to 100.
       */
      score: number;
      /** Format: date-time */
      submittedAt: string;
      title: string;
    };
    /** @description The totals over a quiz's attempts, without the caller's own. */
    QuizTotals: {
      /** Format: int64 */
      assignedCount: number;
      isArchived: boolean;
      /** Format: double */
      meanScore?: number | null;
      /** Format: int64 */
      overdueCount: number;
      /** Format: int64 */
      submittedCount: number;
      /** Format: uuid */
      templateId: string;
      title: string;
    };
    RecordAttendanceRequest: {
      userIds: string[];
    };
    RefreshRequest: {
      refreshToken: string;
    };
    RejectDutyEntryRequest: {
      reason: string;
      /**
       * Format: int32
       * @description The revision that the administrator read.
       */
      revision: number;
    };
    RejectLogRequest: {
      reason: string;
      /**
       * Format: int32
       * @description The revision that the reviewer read.
       */
      revision: number;
    };
    RejectLogsRequest: {
      logs: components['schemas']['LogReference'][];
      reason: string;
    };
    ReminderRequest: {
      /** @description Limits the reminder to these tasks. Ids that are not outstanding are ignored. */
      ids?: string[] | null;
      isOverdueOnly?: boolean;
      /** @description `evaluation` by default. */
      type?: components['schemas']['ReminderType'];
    };
    ReminderResult: {
      remindedCount: number;
      /** @description People who were reminded in the last four hours, or have the category off. */
      skippedCount: number;
    };
    /** @enum {string} */
    ReminderType: 'evaluation' | 'quiz' | 'learning';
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
    ReviewDutyEntriesRequest: {
      entries: components['schemas']['DutyEntryReference'][];
    };
    /** @enum {string} */
    Role: 'trainee' | 'faculty' | 'nurse' | 'staff' | 'admin';
    Rotation: {
      /** Format: uuid */
      id: string;
      name: string;
    };
    RotationAssignmentRequest: {
      /** Format: date-time */
      dueAt: string;
      /**
       * Format: date
       * @description The block's last date, which becomes `observedOn`.
       */
      endDate: string;
      pairs: components['schemas']['EvaluationPair'][];
      /** Format: uuid */
      rotationId: string;
      /** Format: uuid */
      templateId: string;
    };
    /** @description Dates for which trainees are scheduled on a rotation. */
    RotationBlock: {
      /** Format: date */
      endDate: string;
      /** Format: date */
      startDate: string;
    };
    RotationPair: {
      /** Format: uuid */
      evaluatorId: string;
      evaluatorName: string;
      /** @description Always false if the caller is the subject. */
      isAssigned: boolean;
      /**
       * Format: int64
       * @description The dates in the range on which both were on the rotation.
       */
      sharedDayCount: number;
      /** Format: uuid */
      subjectId: string;
      subjectName: string;
    };
    RotationRequest: {
      name: string;
    };
    RotationSummary: {
      /**
       * Format: int64
       * @description The number of people who are on the rotation now.
       */
      currentPersonCount: number;
      /** Format: uuid */
      id: string;
      name: string;
    };
    SaveDutyEntryRequest: {
      /**
       * Format: date-time
       * @description After `start`, by at most 36 hours.
       */
      end: string;
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      revision: number;
      shiftType: components['schemas']['ShiftType'];
      /** Format: date-time */
      start: string;
      /** Format: uuid */
      writeId: string;
    };
    SaveEvaluationRequest: {
      answers: {
        [key: string]: components['schemas']['Answer'];
      };
      /** @description Required with the status `declined`. */
      declineReason?: string | null;
      /**
       * Format: date
       * @description Defaults to today.
       */
      observedOn?: string | null;
      /**
       * Format: uuid
       * @description The version of the template that was answered. Defaults to the current one.
       */
      questionSetId?: string | null;
      /** Format: int32 */
      revision: number;
      status: components['schemas']['SaveStatus'];
      /** Format: uuid */
      subjectId?: string | null;
      /**
       * Format: uuid
       * @description With `subjectId`, starts an on-demand evaluation if the id is new.
       */
      templateId?: string | null;
      /** @description What was observed, such as a procedure. It is appended to the title. */
      topic?: string | null;
      /** Format: uuid */
      writeId: string;
    };
    SaveLearningMaterialRequest: {
      attachmentIds?: string[];
      body: string;
      /** Format: date-time */
      dueAt: string;
      /**
       * Format: int32
       * @description The revision that was edited. If it is no longer the stored one, the answer is 409.
       */
      revision?: number | null;
      title: string;
      /** @description Members of the program. Someone who has finished stays assigned when left out. */
      userIds: string[];
    };
    SaveLeavePeriodRequest: {
      /**
       * Format: date
       * @description Inclusive.
       */
      endDate: string;
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      revision: number;
      /** Format: date */
      startDate: string;
      /** Format: uuid */
      writeId: string;
    };
    SavePatientLogRequest: components['schemas']['CommonLogFields'] & {
      diagnosis: string;
      setting: components['schemas']['CareSetting'];
    };
    SaveProcedureLogRequest: components['schemas']['CommonLogFields'] & {
      notes?: string;
      /** Format: uuid */
      procedureTypeId: string;
      role: components['schemas']['ProcedureRole'];
    };
    /** @enum {string} */
    SaveStatus: 'draft' | 'submitted' | 'declined';
    /** @description An item of a user's own schedule: a stored entry, or a conference of their program. */
    ScheduleEntry: {
      /** Format: date-time */
      attendedAt?: string | null;
      checkInWindow?: components['schemas']['CheckInWindow'] | null;
      /** Format: date-time */
      end: string;
      /**
       * Format: date
       * @description Rotations only. Inclusive.
       */
      endDate?: string | null;
      /** Format: uuid */
      id: string;
      isCancelled: boolean;
      kind: components['schemas']['ScheduleKind'];
      location?: string | null;
      /**
       * Format: uuid
       * @description Conferences only.
       */
      sessionId?: string | null;
      /** Format: date-time */
      start: string;
      /**
       * Format: date
       * @description Rotations only. Show these dates, not `start` and `end`, which shift with the time zone.
       */
      startDate?: string | null;
      title: string;
      /** Format: uuid */
      userId: string;
    };
    /**
     * @description Clinic and call take `title`, `start` and `end`. A rotation takes `rotationId`, `startDate`
     *     and `endDate`.
     */
    ScheduleEntryRequest: {
      /** Format: date-time */
      end?: string | null;
      /**
       * Format: date
       * @description Inclusive.
       */
      endDate?: string | null;
      kind: components['schemas']['ScheduleKind'];
      location?: string | null;
      /** Format: uuid */
      rotationId?: string | null;
      /** Format: date-time */
      start?: string | null;
      /** Format: date */
      startDate?: string | null;
      title?: string | null;
    };
    /** @enum {string} */
    ScheduleKind: 'rotation' | 'clinic' | 'call' | 'conference';
    ScheduledShift: {
      /** Format: date-time */
      end: string;
      kind: components['schemas']['ScheduledShiftKind'];
      /** Format: date-time */
      start: string;
      /** Format: uuid */
      userId: string;
    };
    /**
     * @description The kinds of schedule entry that carry hours.
     * @enum {string}
     */
    ScheduledShiftKind: 'clinic' | 'call';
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
    /** @enum {string} */
    ShiftType: 'regular' | 'call' | 'moonlighting';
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
    StartedSelfAssessment: {
      /**
       * Format: uuid
       * @description The id of the evaluation.
       */
      id: string;
    };
    Subcompetency: {
      code: string;
      competency: string;
      /** Format: uuid */
      id: string;
      isArchived: boolean;
      /** @description Empty, or one for each of levels 1 to 5. */
      levelDescriptions: string[];
      title: string;
    };
    SubcompetencyRequest: {
      /** @description Unique in the program, ignoring case. */
      code: string;
      competency: string;
      isArchived?: boolean;
      /** @description Empty, or one for each of levels 1 to 5. A single description can be blank. */
      levelDescriptions?: string[];
      title: string;
    };
    SubcompetencySnapshot: {
      code: string;
      competency: string;
      levelDescriptions: string[];
      title: string;
    };
    SubmitQuizRequest: {
      answers: {
        [key: string]: components['schemas']['Answer'];
      };
    };
    SummaryPeriod: {
      /** Format: date */
      endDate: string;
      /** Format: date */
      startDate: string;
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
      /**
       * Format: int32
       * @description For an edit: the revision that it is based on. Without it, the last edit wins.
       */
      revision?: number | null;
    };
    /** @description The aggregated evaluations of one template. */
    TemplateResults: {
      evaluationCount: number;
      questions: components['schemas']['QuestionResults'][];
      /** Format: uuid */
      templateId: string;
      title: string;
    };
    Thread: {
      /** Format: uuid */
      authorId: string;
      /** @description The people whom the caller can write to: the author or, for the author, the recipients. */
      correspondents: components['schemas']['Correspondent'][];
      /** Format: uuid */
      id: string;
      recipientCount: number;
      subject: string;
    };
    /** @description A row of the inbox. Its `last` fields describe the newest message that the caller can read. */
    ThreadSummary: {
      /** Format: uuid */
      authorId: string;
      /** @description The author's name or, for the author, that of the first recipient. */
      correspondentName: string;
      /** Format: uuid */
      id: string;
      lastBodyPreview: string;
      /** Format: uuid */
      lastFromId: string;
      lastFromName: string;
      /** Format: date-time */
      lastSentAt: string;
      /** Format: int32 */
      recipientCount: number;
      subject: string;
      /** Format: int64 */
      unreadCount: number;
    };
    TraineeSummary: {
      /** @description Of all periods: a split by date could identify an author. */
      anonymousSummaries: components['schemas']['TemplateResults'][];
      attendance: components['schemas']['AttendanceRate'];
      comments: components['schemas']['EvaluationComment'][];
      dutyTotals: components['schemas']['DutyTotals'];
      evaluationCount: number;
      milestones?: components['schemas']['MilestonePeriod'] | null;
      period: components['schemas']['SummaryPeriod'];
      /** @description Every period since the trainee's first record, newest first. */
      periods: components['schemas']['SummaryPeriod'][];
      /** @description Of all periods, because a threshold is for the whole training. */
      procedures: components['schemas']['CompetencyReport'][];
      quizzes: components['schemas']['QuizScore'][];
      scores: components['schemas']['TemplateResults'][];
      subcompetencies: components['schemas']['Subcompetency'][];
      trainee: components['schemas']['Person'];
      /** @description Those that overlap the period and still hold. */
      violations: components['schemas']['Violation'][];
    };
    TraineeWithoutHours: {
      displayName: string;
      /** Format: uuid */
      id: string;
      /** @description Whether a leave period covers today. */
      isOnLeave: boolean;
      /** Format: date-time */
      lastEntryEnd?: string | null;
      /** Format: int32 */
      pgyLevel?: number | null;
    };
    UnreadNotificationCount: {
      /** Format: int64 */
      count: number;
    };
    UpdateConferenceRequest: components['schemas']['ConferenceDetails'] & {
      /** @description Also changes the later conferences of the series, except their topics and speakers. */
      includesFollowing?: boolean;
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
    /** @enum {string} */
    VerificationStatus: 'pending' | 'verified' | 'rejected';
    VerifyLogsRequest: {
      logs: components['schemas']['LogReference'][];
    };
    VerifyPatientLogRequest: {
      /**
       * Format: int32
       * @description The revision that the reviewer read.
       */
      revision: number;
    };
    VerifyProcedureLogRequest: {
      /**
       * Format: int32
       * @description The revision that the reviewer read.
       */
      revision: number;
      verifiedRole?: components['schemas']['ProcedureRole'] | null;
    };
    Violation: components['schemas']['Finding'] & {
      detail: string;
      explanation?: string | null;
      /** Format: uuid */
      id: string;
      /** @description A reviewed violation that no longer holds. */
      isResolved: boolean;
      /** Format: int32 */
      pgyLevel?: number | null;
      reviewed: boolean;
      /** Format: date-time */
      reviewedAt?: string | null;
      /**
       * Format: double
       * @description `measuredValue` at the review. A worse value reopens the violation.
       */
      reviewedValue?: number | null;
      reviewerName?: string | null;
      /** Format: uuid */
      userId: string;
      userName: string;
    };
    ViolationExplanationRequest: {
      /** @description Blank text removes the explanation. */
      explanation: string;
    };
    WindowTotals: {
      /**
       * Format: int64
       * @description Counts only the free days that are over.
       */
      freeDayCount: number;
      /** Format: double */
      weeklyAverage: number;
      /**
       * Format: date
       * @description Never before the first entry. The window ends today.
       */
      windowStart: string;
    };
    /** @enum {string} */
    YearEndAction: 'advance' | 'hold' | 'graduate';
    YearEndDecision: {
      action: components['schemas']['YearEndAction'];
      /**
       * Format: int32
       * @description The level that the preview showed.
       */
      pgyLevel?: number | null;
      /** Format: uuid */
      userId: string;
    };
    YearEndTrainee: {
      /** @description False without a PGY level, and at the highest one. */
      canAdvance: boolean;
      displayName: string;
      /** Format: uuid */
      id: string;
      isNewAccount: boolean;
      /** Format: int32 */
      pgyLevel?: number | null;
      roles: components['schemas']['Role'][];
      suggestedAction: components['schemas']['YearEndAction'];
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type AcademicYearAdvance = components['schemas']['AcademicYearAdvance'];
export type AcademicYearPreview = components['schemas']['AcademicYearPreview'];
export type AcknowledgeEvaluationsRequest = components['schemas']['AcknowledgeEvaluationsRequest'];
export type AdminOverview = components['schemas']['AdminOverview'];
export type AdvanceYearRequest = components['schemas']['AdvanceYearRequest'];
export type AgeBand = components['schemas']['AgeBand'];
export type Answer = components['schemas']['Answer'];
export type AnswerCount = components['schemas']['AnswerCount'];
export type ApiError = components['schemas']['ApiError'];
export type AssignEvaluationsRequest = components['schemas']['AssignEvaluationsRequest'];
export type AssignQuizRequest = components['schemas']['AssignQuizRequest'];
export type Attendance = components['schemas']['Attendance'];
export type AttendanceMethod = components['schemas']['AttendanceMethod'];
export type AttendanceRate = components['schemas']['AttendanceRate'];
export type CalendarFeed = components['schemas']['CalendarFeed'];
export type CancelConferenceRequest = components['schemas']['CancelConferenceRequest'];
export type CareSetting = components['schemas']['CareSetting'];
export type ChangeEmailRequest = components['schemas']['ChangeEmailRequest'];
export type ChangePasswordRequest = components['schemas']['ChangePasswordRequest'];
export type CheckInRequest = components['schemas']['CheckInRequest'];
export type CheckInWindow = components['schemas']['CheckInWindow'];
export type CmeCredit = components['schemas']['CmeCredit'];
export type CmeYearTotal = components['schemas']['CmeYearTotal'];
export type CommonLogFields = components['schemas']['CommonLogFields'];
export type CompetencyLevels = components['schemas']['CompetencyLevels'];
export type CompetencyReport = components['schemas']['CompetencyReport'];
export type CompleteLearningRequest = components['schemas']['CompleteLearningRequest'];
export type Conference = components['schemas']['Conference'];
export type ConferenceDetails = components['schemas']['ConferenceDetails'];
export type ConferenceHandouts = components['schemas']['ConferenceHandouts'];
export type Correspondent = components['schemas']['Correspondent'];
export type CreateConferenceRequest = components['schemas']['CreateConferenceRequest'];
export type CreateScheduleEntriesRequest = components['schemas']['CreateScheduleEntriesRequest'];
export type CreatedUser = components['schemas']['CreatedUser'];
export type DeviceTokenRequest = components['schemas']['DeviceTokenRequest'];
export type Document = components['schemas']['Document'];
export type DocumentForm = components['schemas']['DocumentForm'];
export type DocumentKind = components['schemas']['DocumentKind'];
export type DueDateRequest = components['schemas']['DueDateRequest'];
export type DutyEntry = components['schemas']['DutyEntry'];
export type DutyEntryReference = components['schemas']['DutyEntryReference'];
export type DutyRule = components['schemas']['DutyRule'];
export type DutyRules = components['schemas']['DutyRules'];
export type DutySuggestion = components['schemas']['DutySuggestion'];
export type DutySummary = components['schemas']['DutySummary'];
export type DutyTotals = components['schemas']['DutyTotals'];
export type DutyWeek = components['schemas']['DutyWeek'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Evaluation = components['schemas']['Evaluation'];
export type EvaluationComment = components['schemas']['EvaluationComment'];
export type EvaluationOrigin = components['schemas']['EvaluationOrigin'];
export type EvaluationPair = components['schemas']['EvaluationPair'];
export type EvaluationStatus = components['schemas']['EvaluationStatus'];
export type EvaluationSummary = components['schemas']['EvaluationSummary'];
export type FeedbackRequest = components['schemas']['FeedbackRequest'];
export type FeedbackRequestStatus = components['schemas']['FeedbackRequestStatus'];
export type Finding = components['schemas']['Finding'];
export type ForecastPreviewRequest = components['schemas']['ForecastPreviewRequest'];
export type ForecastWarning = components['schemas']['ForecastWarning'];
export type ForgotPasswordRequest = components['schemas']['ForgotPasswordRequest'];
export type ForgotPasswordResponse = components['schemas']['ForgotPasswordResponse'];
export type FormTemplate = components['schemas']['FormTemplate'];
export type Home = components['schemas']['Home'];
export type ImportAction = components['schemas']['ImportAction'];
export type ImportForm = components['schemas']['ImportForm'];
export type ImportPeriod = components['schemas']['ImportPeriod'];
export type ImportResult = components['schemas']['ImportResult'];
export type ImportRow = components['schemas']['ImportRow'];
export type ImportSample = components['schemas']['ImportSample'];
export type IssuedSetupCode = components['schemas']['IssuedSetupCode'];
export type LearnerProgress = components['schemas']['LearnerProgress'];
export type LearningAssignment = components['schemas']['LearningAssignment'];
export type LearningMaterial = components['schemas']['LearningMaterial'];
export type LearningMaterialSummary = components['schemas']['LearningMaterialSummary'];
export type LearningStatus = components['schemas']['LearningStatus'];
export type LeavePeriod = components['schemas']['LeavePeriod'];
export type LogPeople = components['schemas']['LogPeople'];
export type LogReference = components['schemas']['LogReference'];
export type LogType = components['schemas']['LogType'];
export type ManagedConference = components['schemas']['ManagedConference'];
export type MarkThreadReadRequest = components['schemas']['MarkThreadReadRequest'];
export type Member = components['schemas']['Member'];
export type MemberChanges = components['schemas']['MemberChanges'];
export type Message = components['schemas']['Message'];
export type MilestonePeriod = components['schemas']['MilestonePeriod'];
export type MilestoneRating = components['schemas']['MilestoneRating'];
export type MilestoneReport = components['schemas']['MilestoneReport'];
export type NewFeedbackRequest = components['schemas']['NewFeedbackRequest'];
export type NewMessage = components['schemas']['NewMessage'];
export type NewProcedureType = components['schemas']['NewProcedureType'];
export type NewThread = components['schemas']['NewThread'];
export type NewUser = components['schemas']['NewUser'];
export type Notification = components['schemas']['Notification'];
export type NotificationCategory = components['schemas']['NotificationCategory'];
export type NotificationKind = components['schemas']['NotificationKind'];
export type NotificationPreferences = components['schemas']['NotificationPreferences'];
export type NotificationToggles = components['schemas']['NotificationToggles'];
export type OnDemandTemplate = components['schemas']['OnDemandTemplate'];
export type PageAttendance = components['schemas']['Page_Attendance'];
export type PageAttendanceRate = components['schemas']['Page_AttendanceRate'];
export type PageCmeCredit = components['schemas']['Page_CmeCredit'];
export type PageCmeYearTotal = components['schemas']['Page_CmeYearTotal'];
export type PageCompetencyReport = components['schemas']['Page_CompetencyReport'];
export type PageConference = components['schemas']['Page_Conference'];
export type PageConferenceHandouts = components['schemas']['Page_ConferenceHandouts'];
export type PageDocument = components['schemas']['Page_Document'];
export type PageDutyEntry = components['schemas']['Page_DutyEntry'];
export type PageDutySuggestion = components['schemas']['Page_DutySuggestion'];
export type PageDutyWeek = components['schemas']['Page_DutyWeek'];
export type PageEvaluationSummary = components['schemas']['Page_EvaluationSummary'];
export type PageFeedbackRequest = components['schemas']['Page_FeedbackRequest'];
export type PageForecastWarning = components['schemas']['Page_ForecastWarning'];
export type PageFormTemplate = components['schemas']['Page_FormTemplate'];
export type PageLearningMaterialSummary = components['schemas']['Page_LearningMaterialSummary'];
export type PageLeavePeriod = components['schemas']['Page_LeavePeriod'];
export type PageManagedConference = components['schemas']['Page_ManagedConference'];
export type PageMember = components['schemas']['Page_Member'];
export type PageMessage = components['schemas']['Page_Message'];
export type PageNotification = components['schemas']['Page_Notification'];
export type PageOnDemandTemplate = components['schemas']['Page_OnDemandTemplate'];
export type PagePatientLog = components['schemas']['Page_PatientLog'];
export type PagePendingLog = components['schemas']['Page_PendingLog'];
export type PagePerson = components['schemas']['Page_Person'];
export type PageProcedureLog = components['schemas']['Page_ProcedureLog'];
export type PageProcedureType = components['schemas']['Page_ProcedureType'];
export type PageProgramScheduleEntry = components['schemas']['Page_ProgramScheduleEntry'];
export type PageQuizAttemptSummary = components['schemas']['Page_QuizAttemptSummary'];
export type PageQuizTotals = components['schemas']['Page_QuizTotals'];
export type PageRotationBlock = components['schemas']['Page_RotationBlock'];
export type PageRotationPair = components['schemas']['Page_RotationPair'];
export type PageRotationSummary = components['schemas']['Page_RotationSummary'];
export type PageScheduleEntry = components['schemas']['Page_ScheduleEntry'];
export type PageSubcompetency = components['schemas']['Page_Subcompetency'];
export type PageTask = components['schemas']['Page_Task'];
export type PageTemplateResults = components['schemas']['Page_TemplateResults'];
export type PageThreadSummary = components['schemas']['Page_ThreadSummary'];
export type PageTraineeWithoutHours = components['schemas']['Page_TraineeWithoutHours'];
export type PageViolation = components['schemas']['Page_Violation'];
export type PatientLog = components['schemas']['PatientLog'];
export type PatientLogRow = components['schemas']['PatientLogRow'];
export type PendingLog = components['schemas']['PendingLog'];
export type Person = components['schemas']['Person'];
export type ProcedureLog = components['schemas']['ProcedureLog'];
export type ProcedureLogRow = components['schemas']['ProcedureLogRow'];
export type ProcedureRole = components['schemas']['ProcedureRole'];
export type ProcedureRoleCounts = components['schemas']['ProcedureRoleCounts'];
export type ProcedureType = components['schemas']['ProcedureType'];
export type ProcedureTypeChanges = components['schemas']['ProcedureTypeChanges'];
export type ProgramScheduleEntry = components['schemas']['ProgramScheduleEntry'];
export type Question = components['schemas']['Question'];
export type QuestionRequest = components['schemas']['QuestionRequest'];
export type QuestionResults = components['schemas']['QuestionResults'];
export type QuestionType = components['schemas']['QuestionType'];
export type QuizAttempt = components['schemas']['QuizAttempt'];
export type QuizAttemptSummary = components['schemas']['QuizAttemptSummary'];
export type QuizQuestionResult = components['schemas']['QuizQuestionResult'];
export type QuizResults = components['schemas']['QuizResults'];
export type QuizScore = components['schemas']['QuizScore'];
export type QuizTotals = components['schemas']['QuizTotals'];
export type RecordAttendanceRequest = components['schemas']['RecordAttendanceRequest'];
export type RefreshRequest = components['schemas']['RefreshRequest'];
export type RejectDutyEntryRequest = components['schemas']['RejectDutyEntryRequest'];
export type RejectLogRequest = components['schemas']['RejectLogRequest'];
export type RejectLogsRequest = components['schemas']['RejectLogsRequest'];
export type ReminderRequest = components['schemas']['ReminderRequest'];
export type ReminderResult = components['schemas']['ReminderResult'];
export type ReminderType = components['schemas']['ReminderType'];
export type Resource = components['schemas']['Resource'];
export type ReviewCommentRequest = components['schemas']['ReviewCommentRequest'];
export type ReviewDutyEntriesRequest = components['schemas']['ReviewDutyEntriesRequest'];
export type Role = components['schemas']['Role'];
export type Rotation = components['schemas']['Rotation'];
export type RotationAssignmentRequest = components['schemas']['RotationAssignmentRequest'];
export type RotationBlock = components['schemas']['RotationBlock'];
export type RotationPair = components['schemas']['RotationPair'];
export type RotationRequest = components['schemas']['RotationRequest'];
export type RotationSummary = components['schemas']['RotationSummary'];
export type SaveDutyEntryRequest = components['schemas']['SaveDutyEntryRequest'];
export type SaveEvaluationRequest = components['schemas']['SaveEvaluationRequest'];
export type SaveLearningMaterialRequest = components['schemas']['SaveLearningMaterialRequest'];
export type SaveLeavePeriodRequest = components['schemas']['SaveLeavePeriodRequest'];
export type SavePatientLogRequest = components['schemas']['SavePatientLogRequest'];
export type SaveProcedureLogRequest = components['schemas']['SaveProcedureLogRequest'];
export type SaveStatus = components['schemas']['SaveStatus'];
export type ScheduleEntry = components['schemas']['ScheduleEntry'];
export type ScheduleEntryRequest = components['schemas']['ScheduleEntryRequest'];
export type ScheduleKind = components['schemas']['ScheduleKind'];
export type ScheduledShift = components['schemas']['ScheduledShift'];
export type ScheduledShiftKind = components['schemas']['ScheduledShiftKind'];
export type SessionResponse = components['schemas']['SessionResponse'];
export type SetPasswordRequest = components['schemas']['SetPasswordRequest'];
export type ShiftType = components['schemas']['ShiftType'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SignRequest = components['schemas']['SignRequest'];
export type StartedSelfAssessment = components['schemas']['StartedSelfAssessment'];
export type Subcompetency = components['schemas']['Subcompetency'];
export type SubcompetencyRequest = components['schemas']['SubcompetencyRequest'];
export type SubcompetencySnapshot = components['schemas']['SubcompetencySnapshot'];
export type SubmitQuizRequest = components['schemas']['SubmitQuizRequest'];
export type SummaryPeriod = components['schemas']['SummaryPeriod'];
export type Task = components['schemas']['Task'];
export type TaskCounts = components['schemas']['TaskCounts'];
export type TaskType = components['schemas']['TaskType'];
export type TemplateKind = components['schemas']['TemplateKind'];
export type TemplateRequest = components['schemas']['TemplateRequest'];
export type TemplateResults = components['schemas']['TemplateResults'];
export type Thread = components['schemas']['Thread'];
export type ThreadSummary = components['schemas']['ThreadSummary'];
export type TraineeSummary = components['schemas']['TraineeSummary'];
export type TraineeWithoutHours = components['schemas']['TraineeWithoutHours'];
export type UnreadNotificationCount = components['schemas']['UnreadNotificationCount'];
export type UpdateConferenceRequest = components['schemas']['UpdateConferenceRequest'];
export type User = components['schemas']['User'];
export type VerificationStatus = components['schemas']['VerificationStatus'];
export type VerifyLogsRequest = components['schemas']['VerifyLogsRequest'];
export type VerifyPatientLogRequest = components['schemas']['VerifyPatientLogRequest'];
export type VerifyProcedureLogRequest = components['schemas']['VerifyProcedureLogRequest'];
export type Violation = components['schemas']['Violation'];
export type ViolationExplanationRequest = components['schemas']['ViolationExplanationRequest'];
export type WindowTotals = components['schemas']['WindowTotals'];
export type YearEndAction = components['schemas']['YearEndAction'];
export type YearEndDecision = components['schemas']['YearEndDecision'];
export type YearEndTrainee = components['schemas']['YearEndTrainee'];
export type $defs = Record<string, never>;
export interface operations {
  preview_academic_year: {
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
          'application/json': components['schemas']['AcademicYearPreview'];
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
  advance_academic_year: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AdvanceYearRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AcademicYearAdvance'];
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
  list_attendance_rates: {
    parameters: {
      query?: {
        /** @description The first date, in the program's time zone. */
        from?: string;
        /** @description The last date, inclusive. */
        to?: string;
        role?: components['schemas']['Role'];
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
          'application/json': components['schemas']['Page_AttendanceRate'];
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
  list_managed_conferences: {
    parameters: {
      query?: {
        /** @description Without it, every conference, latest first. */
        period?: 'upcoming' | 'held';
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
          'application/json': components['schemas']['Page_ManagedConference'];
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
  create_conference: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateConferenceRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ManagedConference'];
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
  get_managed_conference: {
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
          'application/json': components['schemas']['ManagedConference'];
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
  update_conference: {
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
        'application/json': components['schemas']['UpdateConferenceRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ManagedConference'];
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
  list_conference_attendance: {
    parameters: {
      query?: {
        /** @description Page size; 50 by default. */
        limit?: number;
        /** @description The previous page's `nextCursor`. */
        cursor?: string;
      };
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
          'application/json': components['schemas']['Page_Attendance'];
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
  record_attendance_for_others: {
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
        'application/json': components['schemas']['RecordAttendanceRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Attendance'];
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
  remove_attendance: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        userId: string;
      };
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
  cancel_conference: {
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
        'application/json': components['schemas']['CancelConferenceRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ManagedConference'];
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
  upload_handout: {
    parameters: {
      query?: {
        /** @description Replaces the part's file name, which React Native sends percent-encoded. */
        name?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['DocumentForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Document'];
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
  delete_document: {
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
  unverify_duty_entries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReviewDutyEntriesRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_DutyEntry'];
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
  verify_duty_entries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReviewDutyEntriesRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_DutyEntry'];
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
  reject_duty_entry: {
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
        'application/json': components['schemas']['RejectDutyEntryRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DutyEntry'];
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
  get_program_duty_forecast: {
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
          'application/json': components['schemas']['Page_ForecastWarning'];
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
  preview_duty_forecast: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ForecastPreviewRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ForecastWarning'];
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
  update_duty_rules: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DutyRules'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DutyRules'];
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
  list_duty_weeks: {
    parameters: {
      query?: {
        /** @description Keeps the weeks that have an entry of this status. */
        status?: components['schemas']['VerificationStatus'];
        userId?: string;
        /** @description Leaves out the weeks that start after this date. */
        until?: string;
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
          'application/json': components['schemas']['Page_DutyWeek'];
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
  export_program_records: {
    parameters: {
      query?: {
        /** @description Limits the export to the records about this member of the program. */
        userId?: string;
        /** @description The first date, in the program's time zone. */
        from?: string;
        /** @description The last date, inclusive. */
        to?: string;
      };
      header?: never;
      path: {
        /** @description The type of record to export. */
        records:
          | 'evaluations'
          | 'procedure-logs'
          | 'patient-logs'
          | 'duty-entries'
          | 'violations'
          | 'attendance'
          | 'audit-events';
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
          'text/csv': string;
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
  get_import_sample: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        kind: 'roster' | 'schedule' | 'subcompetencies' | 'procedures';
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
          'application/json': components['schemas']['ImportSample'];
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
  upload_learning_attachment: {
    parameters: {
      query?: {
        /** @description Replaces the part's file name, which React Native sends percent-encoded. */
        name?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['DocumentForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Document'];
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
  list_learning_materials: {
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
          'application/json': components['schemas']['Page_LearningMaterialSummary'];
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
  get_learning_material: {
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
          'application/json': components['schemas']['LearningMaterial'];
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
  save_learning_material: {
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
        'application/json': components['schemas']['SaveLearningMaterialRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LearningMaterial'];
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
  delete_learning_material: {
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
  list_trainees_without_hours: {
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
          'application/json': components['schemas']['Page_TraineeWithoutHours'];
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
  unverify_patient_log: {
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
          'application/json': components['schemas']['PatientLog'];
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
  list_program_pending_logs: {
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
          'application/json': components['schemas']['Page_PendingLog'];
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
  import_procedure_logs: {
    parameters: {
      query?: {
        /** @description Returns the preview, and changes nothing. */
        dryRun?: boolean;
        /** @description Required if the file's dates are valid in both orders: the 422 then names this field. */
        dateOrder?: 'month_first' | 'day_first';
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ImportForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportResult'];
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
  unverify_procedure_log: {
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
          'application/json': components['schemas']['ProcedureLog'];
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
  create_procedure_type: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewProcedureType'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProcedureType'];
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
  update_procedure_type: {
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
        'application/json': components['schemas']['ProcedureTypeChanges'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProcedureType'];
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
  list_program_quiz_attempts: {
    parameters: {
      query?: {
        templateId?: string;
        userId?: string;
        isSubmitted?: boolean;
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
          'application/json': components['schemas']['Page_QuizAttemptSummary'];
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
  assign_quiz: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AssignQuizRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_QuizAttemptSummary'];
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
  delete_quiz_attempt: {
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
  list_quiz_totals: {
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
          'application/json': components['schemas']['Page_QuizTotals'];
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
  get_quiz_results: {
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
          'application/json': components['schemas']['QuizResults'];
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
  send_reminders: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReminderRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReminderResult'];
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
  list_rotation_blocks: {
    parameters: {
      query: {
        rotationId: string;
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
          'application/json': components['schemas']['Page_RotationBlock'];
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
  assign_rotation_evaluations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RotationAssignmentRequest'];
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
  list_rotation_pairs: {
    parameters: {
      query: {
        rotationId: string;
        startDate: string;
        /** @description Inclusive. */
        endDate: string;
        /** @description Who evaluates the other group. */
        evaluators: 'faculty' | 'trainees';
        /** @description The template to which `isAssigned` refers. */
        templateId?: string;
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
          'application/json': components['schemas']['Page_RotationPair'];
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
  list_rotations: {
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
          'application/json': components['schemas']['Page_RotationSummary'];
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
  create_rotation: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RotationRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Rotation'];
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
  rename_rotation: {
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
        'application/json': components['schemas']['RotationRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Rotation'];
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
  delete_rotation: {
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
  list_program_schedule_entries: {
    parameters: {
      query?: {
        /** @description The first date, in the program's time zone. */
        from?: string;
        /** @description The last date, inclusive. */
        to?: string;
        userId?: string;
        kind?: components['schemas']['ScheduleKind'];
        rotationId?: string;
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
          'application/json': components['schemas']['Page_ProgramScheduleEntry'];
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
  create_schedule_entries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateScheduleEntriesRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ProgramScheduleEntry'];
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
  import_schedule: {
    parameters: {
      query?: {
        /** @description Returns the preview, and changes nothing. */
        dryRun?: boolean;
        /** @description Required if the file's dates are valid in both orders: the 422 then names this field. */
        dateOrder?: 'month_first' | 'day_first';
        /** @description Deletes the earlier imported entries that start within the file's dates and are not in it. */
        replace?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ImportForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportResult'];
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
  get_schedule_entry: {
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
          'application/json': components['schemas']['ProgramScheduleEntry'];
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
  update_schedule_entry: {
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
        'application/json': components['schemas']['ScheduleEntryRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProgramScheduleEntry'];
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
  delete_schedule_entry: {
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
  list_subcompetencies: {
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
          'application/json': components['schemas']['Page_Subcompetency'];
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
  create_subcompetency: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SubcompetencyRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Subcompetency'];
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
  import_subcompetencies: {
    parameters: {
      query?: {
        /** @description Returns the preview, and changes nothing. */
        dryRun?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ImportForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportResult'];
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
  update_subcompetency: {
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
        'application/json': components['schemas']['SubcompetencyRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Subcompetency'];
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
        /** @description `true` lists the archived templates instead of the active ones. */
        isArchived?: boolean;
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
  get_template: {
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
  update_template: {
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
  archive_template: {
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
  restore_template: {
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
  create_thread: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewThread'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Thread'];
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
  list_users: {
    parameters: {
      query?: {
        /** @description Words that must each occur in the name, username or email, ignoring case and accents. */
        search?: string;
        role?: 'trainee' | 'faculty' | 'nurse' | 'staff' | 'admin';
        isActive?: boolean;
        hasPassword?: boolean;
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
          'application/json': components['schemas']['Page_Member'];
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
  import_roster: {
    parameters: {
      query?: {
        /** @description Returns the preview, and changes nothing. */
        dryRun?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ImportForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportResult'];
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
  get_user: {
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
          'application/json': components['schemas']['Member'];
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
  update_user: {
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
        'application/json': components['schemas']['MemberChanges'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Member'];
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
  upload_portfolio_document: {
    parameters: {
      query?: {
        /** @description Replaces the part's file name, which React Native sends percent-encoded. */
        name?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['DocumentForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Document'];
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
  invite_user: {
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
          'application/json': components['schemas']['IssuedSetupCode'];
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
  reset_user_password: {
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
          'application/json': components['schemas']['IssuedSetupCode'];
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
  list_program_violations: {
    parameters: {
      query?: {
        userId?: string;
        rule?: components['schemas']['DutyRule'];
        reviewed?: boolean;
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
          'application/json': components['schemas']['Page_Violation'];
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
  review_violation: {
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
          'application/json': components['schemas']['Violation'];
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
  list_anonymous_summaries: {
    parameters: {
      query?: {
        /** @description The caller by default. */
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
          'application/json': components['schemas']['Page_TemplateResults'];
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
  list_attendance_history: {
    parameters: {
      query?: {
        /** @description The caller by default. Administrators can name a member of their program. */
        userId?: string;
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
          'application/json': components['schemas']['Page_Attendance'];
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
  check_in_to_conference: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CheckInRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Attendance'];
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
  request_password_reset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ForgotPasswordRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ForgotPasswordResponse'];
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
  get_calendar_feed: {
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
          'application/json': components['schemas']['CalendarFeed'];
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
  create_calendar_feed: {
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
          'application/json': components['schemas']['CalendarFeed'];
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
  revoke_calendar_feed: {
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
  download_calendar: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        token: string;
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
          'text/calendar': string;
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
  list_cme_credits: {
    parameters: {
      query?: {
        /** @description The caller by default. Administrators can name a member of their program. */
        userId?: string;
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
          'application/json': components['schemas']['Page_CmeCredit'];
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
  list_cme_totals: {
    parameters: {
      query?: {
        /** @description The caller by default. Administrators can name a member of their program. */
        userId?: string;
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
          'application/json': components['schemas']['Page_CmeYearTotal'];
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
  get_competency_reports: {
    parameters: {
      query: {
        userId: string;
        procedureTypeId?: string;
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
          'application/json': components['schemas']['Page_CompetencyReport'];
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
  list_upcoming_conferences: {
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
          'application/json': components['schemas']['Page_Conference'];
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
  get_conference: {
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
          'application/json': components['schemas']['Conference'];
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
  list_conference_handouts: {
    parameters: {
      query?: {
        /** @description Page size; 50 by default. */
        limit?: number;
        /** @description The previous page's `nextCursor`. */
        cursor?: string;
      };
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
          'application/json': components['schemas']['Page_Document'];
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
  save_device_token: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeviceTokenRequest'];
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
  list_portfolio_documents: {
    parameters: {
      query?: {
        /** @description The portfolio's owner; the caller by default. */
        userId?: string;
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
          'application/json': components['schemas']['Page_Document'];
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
  download_document: {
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
      /** @description The file */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          '*/*': unknown;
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
  list_duty_entries: {
    parameters: {
      query?: {
        status?: components['schemas']['VerificationStatus'];
        shiftType?: components['schemas']['ShiftType'];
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
          'application/json': components['schemas']['Page_DutyEntry'];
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
  save_duty_entry: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveDutyEntryRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DutyEntry'];
        };
      };
      /** @description A repeated write of an entry that was deleted since */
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
  get_duty_entry: {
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
          'application/json': components['schemas']['DutyEntry'];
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
  delete_duty_entry: {
    parameters: {
      query: {
        /** @description Identifies this write; repeating it has no further effect. */
        writeId: string;
        /** @description One above the revision that the client last read. */
        revision: number;
      };
      header?: never;
      path: {
        id: string;
      };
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
  get_duty_forecast: {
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
          'application/json': components['schemas']['Page_ForecastWarning'];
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
  get_duty_rules: {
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
          'application/json': components['schemas']['DutyRules'];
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
  list_duty_suggestions: {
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
          'application/json': components['schemas']['Page_DutySuggestion'];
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
  dismiss_duty_suggestion: {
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
  restore_duty_suggestion: {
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
  get_duty_summary: {
    parameters: {
      query?: {
        /** @description The caller by default. */
        userId?: string;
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
          'application/json': components['schemas']['DutySummary'];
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
      /** @description The write is a repeat, and the draft was discarded since */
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
  discard_evaluation: {
    parameters: {
      query: {
        /** @description Identifies this write; repeating it has no further effect. */
        writeId: string;
        /** @description One above the revision that the client last read. */
        revision: number;
      };
      header?: never;
      path: {
        id: string;
      };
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
  export_own_duty_entries: {
    parameters: {
      query?: {
        /** @description The first date, in the program's time zone. */
        from?: string;
        /** @description The last date, inclusive. */
        to?: string;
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
          'text/csv': string;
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
  export_own_patient_logs: {
    parameters: {
      query?: {
        /** @description The first date, in the program's time zone. */
        from?: string;
        /** @description The last date, inclusive. */
        to?: string;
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
          'text/csv': string;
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
  export_own_procedure_logs: {
    parameters: {
      query?: {
        /** @description The first date, in the program's time zone. */
        from?: string;
        /** @description The last date, inclusive. */
        to?: string;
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
          'text/csv': string;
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
  list_feedback_contacts: {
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
  list_feedback_requests: {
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
          'application/json': components['schemas']['Page_FeedbackRequest'];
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
  request_feedback: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewFeedbackRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FeedbackRequest'];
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
  get_learning_assignment: {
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
          'application/json': components['schemas']['LearningAssignment'];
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
  complete_learning_assignment: {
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
        'application/json': components['schemas']['CompleteLearningRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LearningAssignment'];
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
  list_leave_periods: {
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
          'application/json': components['schemas']['Page_LeavePeriod'];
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
  save_leave_period: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveLeavePeriodRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeavePeriod'];
        };
      };
      /** @description A repeated write of a period that was deleted since */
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
  get_leave_period: {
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
          'application/json': components['schemas']['LeavePeriod'];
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
  delete_leave_period: {
    parameters: {
      query: {
        /** @description Identifies this write; repeating it has no further effect. */
        writeId: string;
        /** @description One above the revision that the client last read. */
        revision: number;
      };
      header?: never;
      path: {
        id: string;
      };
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
  open_live_socket: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      101: {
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
  change_email: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChangeEmailRequest'];
      };
    };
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
  get_milestone_report: {
    parameters: {
      query?: {
        /** @description The caller by default. */
        userId?: string;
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
          'application/json': components['schemas']['MilestoneReport'];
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
  get_notification_preferences: {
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
          'application/json': components['schemas']['NotificationPreferences'];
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
  save_notification_preferences: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NotificationToggles'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreferences'];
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
  list_notifications: {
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
          'application/json': components['schemas']['Page_Notification'];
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
  mark_all_notifications_read: {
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
  count_unread_notifications: {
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
          'application/json': components['schemas']['UnreadNotificationCount'];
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
  mark_notification_read: {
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
  list_on_demand_templates: {
    parameters: {
      query?: {
        /** @description The trainee's program; the caller's by default. */
        programId?: string;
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
          'application/json': components['schemas']['Page_OnDemandTemplate'];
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
  list_patient_logs: {
    parameters: {
      query?: {
        /** @description Whose logs to list; the caller's by default. Anyone else's need their administrator. */
        userId?: string;
        status?: components['schemas']['VerificationStatus'];
        /** @description Words that must all occur in the procedure name, notes, diagnosis or supervisor name. */
        search?: string;
        setting?: components['schemas']['CareSetting'];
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
          'application/json': components['schemas']['Page_PatientLog'];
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
  save_patient_log: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SavePatientLogRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PatientLog'];
        };
      };
      /** @description A repeated write to a log that was deleted since */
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
  get_patient_log: {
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
          'application/json': components['schemas']['PatientLog'];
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
  delete_patient_log: {
    parameters: {
      query: {
        /** @description Identifies this write; repeating it has no further effect. */
        writeId: string;
        /** @description One above the revision that the client last read. */
        revision: number;
      };
      header?: never;
      path: {
        id: string;
      };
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
  reject_patient_log: {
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
        'application/json': components['schemas']['RejectLogRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PatientLog'];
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
  verify_patient_log: {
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
        'application/json': components['schemas']['VerifyPatientLogRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PatientLog'];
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
  list_supervised_pending_logs: {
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
          'application/json': components['schemas']['Page_PendingLog'];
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
  reject_logs: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RejectLogsRequest'];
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
  verify_logs: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerifyLogsRequest'];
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
  list_procedure_logs: {
    parameters: {
      query?: {
        /** @description Whose logs to list; the caller's by default. Anyone else's need their administrator. */
        userId?: string;
        status?: components['schemas']['VerificationStatus'];
        /** @description Words that must all occur in the procedure name, notes, diagnosis or supervisor name. */
        search?: string;
        procedureTypeId?: string;
        /** @description Matches `verifiedRole` where it is set, and `role` otherwise. */
        role?: components['schemas']['ProcedureRole'];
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
          'application/json': components['schemas']['Page_ProcedureLog'];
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
  save_procedure_log: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveProcedureLogRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProcedureLog'];
        };
      };
      /** @description A repeated write to a log that was deleted since */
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
  get_procedure_log: {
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
          'application/json': components['schemas']['ProcedureLog'];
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
  delete_procedure_log: {
    parameters: {
      query: {
        /** @description Identifies this write; repeating it has no further effect. */
        writeId: string;
        /** @description One above the revision that the client last read. */
        revision: number;
      };
      header?: never;
      path: {
        id: string;
      };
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
  reject_procedure_log: {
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
        'application/json': components['schemas']['RejectLogRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProcedureLog'];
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
  verify_procedure_log: {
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
        'application/json': components['schemas']['VerifyProcedureLogRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProcedureLog'];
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
  list_procedure_types: {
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
          'application/json': components['schemas']['Page_ProcedureType'];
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
  list_own_quiz_attempts: {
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
          'application/json': components['schemas']['Page_QuizAttemptSummary'];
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
  get_quiz_attempt: {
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
          'application/json': components['schemas']['QuizAttempt'];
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
  submit_quiz_attempt: {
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
        'application/json': components['schemas']['SubmitQuizRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QuizAttempt'];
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
  list_own_schedule_entries: {
    parameters: {
      query?: {
        /** @description The first date, in the program's time zone. */
        from?: string;
        /** @description The last date, inclusive. */
        to?: string;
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
          'application/json': components['schemas']['Page_ScheduleEntry'];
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
  start_self_assessment: {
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
          'application/json': components['schemas']['StartedSelfAssessment'];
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
  list_threads: {
    parameters: {
      query?: {
        isUnreadOnly?: boolean;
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
          'application/json': components['schemas']['Page_ThreadSummary'];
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
  get_thread: {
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
          'application/json': components['schemas']['Thread'];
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
  list_thread_messages: {
    parameters: {
      query?: {
        /** @description Page size; 50 by default. */
        limit?: number;
        /** @description The previous page's `nextCursor`. */
        cursor?: string;
      };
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
          'application/json': components['schemas']['Page_Message'];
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
  reply_to_thread: {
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
        'application/json': components['schemas']['NewMessage'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Message'];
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
  mark_thread_read: {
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
        'application/json': components['schemas']['MarkThreadReadRequest'];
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
  get_trainee_summary: {
    parameters: {
      query?: {
        /** @description The caller by default. */
        userId?: string;
        /** @description Any date in the review period. Defaults to 60 days ago, or to the trainee's first record. */
        date?: string;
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
          'application/json': components['schemas']['TraineeSummary'];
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
  list_upcoming_handouts: {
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
          'application/json': components['schemas']['Page_ConferenceHandouts'];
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
  list_own_violations: {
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
          'application/json': components['schemas']['Page_Violation'];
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
  get_violation: {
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
          'application/json': components['schemas']['Violation'];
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
  explain_violation: {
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
        'application/json': components['schemas']['ViolationExplanationRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Violation'];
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
