# The quotas of the full pack. `npm run content:check` enforces them.
fields:
  HF1: { questionCount: 200, freeQuestionCount: 6 }
  HF2: { questionCount: 250, freeQuestionCount: 7 }
  HF3: { questionCount: 400, freeQuestionCount: 11 }
  HF4: { questionCount: 100, freeQuestionCount: 4 }
  CROSS: { questionCount: 50, freeQuestionCount: 2 }

typeCounts: { MC_SINGLE: 250, MC_MULTI: 480, ORDER: 40, NUMBERS: 110, CLOZE: 120 }
typeCountTolerance: 20
topicCountTolerance: 3
minQuestionsWithScenario: 600
minQuestionsPerSubject: 4

# A question's level is its `points`.
levelCounts:
  - { level: 1, min: 120, max: 180 }
  - { level: 2, min: 470, max: 530 }
  - { level: 3, min: 290, max: 350 }
  - { level: 4, min: 0, max: 30 }
maxNormalMedianWordCount: 110
minNormalCorePercentage: 85

minGlossaryTerms: 250
minKeyFigures: 80
minExaminerQuestions: 120
minExampleConcepts: 6
# A free lesson needs as many free questions.
minQuestionsPerLesson: 3

minFreeQuestionsPerType: 4
minFreeNormalQuestions: 24
minFreeQuestionsInFreeLessons: 6
# All lessons of a chapter, or its first `lessonCount`. Their terms and key figures are free too.
freeLessons:
  - { chapter: primer }
  - { chapter: probation }
  - { chapter: practical-exam, lessonCount: 1 }

# The first questions of a new user, in this order. Each is free and NORMAL.
starterQuestionCount: 5
starterQuestions:
  - probation-25
  - vocational-system-32
  - exam-procedure-17
  - youth-protection-31
  - trainer-led-methods-31

# The course has one chapter per topic, and these.
chaptersBeforeTopics:
  - { id: primer, title: 'Grundlagen' }
chaptersAfterTopics:
  - { id: exam-technique, title: 'Prüfungstechnik' }

# In pack order. Each entry of `subjects` lists the keywords of one required subject: a question
# counts for it if its stem, options, explanation or citations contain one, in any letter case.
topics:
  - id: training-benefits
    field: HF1
    title: 'Nutzen der Ausbildung'
    competence: '§ 3 Abs. 1 Nr. 1 AEVO'
    questionCount: 16
  - id: training-demand
    field: HF1
    title: 'Ausbildungsbedarf'
    competence: '§ 3 Abs. 1 Nr. 2 AEVO'
    questionCount: 14
  - id: legal-framework
    field: HF1
    title: 'Rechtsrahmen'
    competence: '§ 3 Abs. 1 Nr. 2 AEVO'
    questionCount: 22
    subjects:
      - ['Arbeitsschutz', 'ArbSchG', 'Mutterschutz', 'MuSchG', 'Datenschutz', 'BDSG', 'ArbZG']
  - id: youth-protection
    field: HF1
    title: 'Jugendarbeitsschutz'
    competence: '§ 3 Abs. 1 Nr. 2 AEVO'
    questionCount: 30
  - id: vocational-system
    field: HF1
    title: 'Berufsbildungssystem'
    competence: '§ 3 Abs. 1 Nr. 3 AEVO'
    questionCount: 30
    subjects:
      - ['Handwerksordnung', 'HwO']
      - ['Umschul']
  - id: occupation-selection
    field: HF1
    title: 'Ausbildungsberufe'
    competence: '§ 3 Abs. 1 Nr. 4 AEVO'
    questionCount: 18
  - id: suitability
    field: HF1
    title: 'Eignung von Betrieb und Personal'
    competence: '§ 3 Abs. 1 Nr. 5 AEVO'
    questionCount: 26
  - id: external-training
    field: HF1
    title: 'Verbund und überbetriebliche Ausbildung'
    competence: '§ 3 Abs. 1 Nr. 5 AEVO'
    questionCount: 12
  - id: pre-vocational-programs
    field: HF1
    title: 'Berufsvorbereitung'
    competence: '§ 3 Abs. 1 Nr. 6 AEVO'
    questionCount: 14
  - id: training-roles
    field: HF1
    title: 'Mitwirkende'
    competence: '§ 3 Abs. 1 Nr. 7 AEVO'
    questionCount: 18
  - id: training-regulation
    field: HF2
    title: 'Ausbildungsordnung'
    competence: '§ 3 Abs. 2 Nr. 1 AEVO'
    questionCount: 20
  - id: training-plan
    field: HF2
    title: 'Betrieblicher Ausbildungsplan'
    competence: '§ 3 Abs. 2 Nr. 1 AEVO'
    questionCount: 30
  - id: works-council
    field: HF2
    title: 'Betriebsrat'
    competence: '§ 3 Abs. 2 Nr. 2 AEVO'
    questionCount: 20
  - id: youth-representation
    field: HF2
    title: 'JAV'
    competence: '§ 3 Abs. 2 Nr. 2 AEVO'
    questionCount: 16
  - id: school-cooperation
    field: HF2
    title: 'Berufsschule und Partner'
    competence: '§ 3 Abs. 2 Nr. 3 AEVO'
    questionCount: 26
  - id: recruiting
    field: HF2
    title: 'Bewerber gewinnen'
    competence: '§ 3 Abs. 2 Nr. 4 AEVO'
    questionCount: 20
  - id: applicant-selection
    field: HF2
    title: 'Auswahlverfahren'
    competence: '§ 3 Abs. 2 Nr. 4 AEVO'
    questionCount: 30
  - id: training-contract
    field: HF2
    title: 'Vertrag und Eintragung'
    competence: '§ 3 Abs. 2 Nr. 5 AEVO'
    questionCount: 32
    subjects:
      - ['Teilzeit']
      - ['Anrechn', 'angerechnet', 'anzurechnen']
  - id: rights-and-duties
    field: HF2
    title: 'Rechte und Pflichten'
    competence: '§ 3 Abs. 2 Nr. 5 AEVO'
    questionCount: 20
  - id: pay-and-leave
    field: HF2
    title: 'Vergütung und Urlaub'
    competence: '§ 3 Abs. 2 Nr. 5 AEVO'
    questionCount: 24
  - id: training-abroad
    field: HF2
    title: 'Ausbildung im Ausland'
    competence: '§ 3 Abs. 2 Nr. 6 AEVO'
    questionCount: 12
  - id: learning-conditions
    field: HF3
    title: 'Lernen fördern'
    competence: '§ 3 Abs. 3 Nr. 1 AEVO'
    questionCount: 26
  - id: motivation-and-feedback
    field: HF3
    title: 'Motivation und Feedback'
    competence: '§ 3 Abs. 3 Nr. 1 AEVO'
    questionCount: 26
  - id: leadership
    field: HF3
    title: 'Führung und Ausbilderrolle'
    competence: '§ 3 Abs. 3 Nr. 1 AEVO'
    questionCount: 18
  - id: probation
    field: HF3
    title: 'Einführung und Probezeit'
    competence: '§ 3 Abs. 3 Nr. 2 AEVO'
    questionCount: 24
  - id: learning-objectives
    field: HF3
    title: 'Lernziele'
    competence: '§ 3 Abs. 3 Nr. 3 AEVO'
    questionCount: 32
    subjects:
      - ['Handlungskompetenz']
  - id: work-assignments
    field: HF3
    title: 'Lern- und Arbeitsaufträge'
    competence: '§ 3 Abs. 3 Nr. 3 AEVO'
    questionCount: 26
    subjects:
      - ['Nachhaltig']
  - id: trainer-led-methods
    field: HF3
    title: 'Anleitende Methoden'
    competence: '§ 3 Abs. 3 Nr. 4 AEVO'
    questionCount: 30
  - id: learner-led-methods
    field: HF3
    title: 'Aktivierende Methoden'
    competence: '§ 3 Abs. 3 Nr. 4 AEVO'
    questionCount: 32
  - id: training-media
    field: HF3
    title: 'Medien und digitales Ausbilden'
    competence: '§ 3 Abs. 3 Nr. 4 AEVO'
    questionCount: 22
  - id: learning-difficulties
    field: HF3
    title: 'Lernschwierigkeiten'
    competence: '§ 3 Abs. 3 Nr. 5 AEVO'
    questionCount: 28
    subjects:
      - ['Behinder', 'Fachpraktiker']
      - ['Verlänger']
  - id: high-achievers
    field: HF3
    title: 'Leistungsstarke fördern'
    competence: '§ 3 Abs. 3 Nr. 6 AEVO'
    questionCount: 18
    subjects:
      - ['Verkürz']
  - id: personal-development
    field: HF3
    title: 'Entwicklung und Gruppe'
    competence: '§ 3 Abs. 3 Nr. 7 AEVO'
    questionCount: 20
  - id: communication-and-conflict
    field: HF3
    title: 'Kommunikation und Konflikte'
    competence: '§ 3 Abs. 3 Nr. 7 AEVO'
    questionCount: 28
    subjects:
      - ['Abbruch', 'abbrechen', 'abzubrechen', 'Vertragslösung']
      - ['Schlichtung']
  - id: warning-and-termination
    field: HF3
    title: 'Abmahnung und Kündigung'
    competence: '§ 3 Abs. 3 Nr. 7 AEVO'
    questionCount: 18
  - id: assessment
    field: HF3
    title: 'Beurteilen'
    competence: '§ 3 Abs. 3 Nr. 8 AEVO'
    questionCount: 36
    subjects:
      - ['Ausbildungsnachweis']
  - id: intercultural-skills
    field: HF3
    title: 'Interkulturelle Kompetenz'
    competence: '§ 3 Abs. 3 Nr. 9 AEVO'
    questionCount: 16
  - id: exam-preparation
    field: HF4
    title: 'Prüfungsvorbereitung'
    competence: '§ 3 Abs. 4 Nr. 1 AEVO'
    questionCount: 16
  - id: exam-procedure
    field: HF4
    title: 'Ablauf der Prüfung'
    competence: '§ 3 Abs. 4 Nr. 1 AEVO'
    questionCount: 16
  - id: end-of-training
    field: HF4
    title: 'Ende der Ausbildung'
    competence: '§ 3 Abs. 4 Nr. 1 AEVO'
    questionCount: 14
  - id: exam-registration
    field: HF4
    title: 'Anmeldung und Zulassung'
    competence: '§ 3 Abs. 4 Nr. 2 AEVO'
    questionCount: 18
    subjects:
      - ['Nachteilsausgleich']
  - id: training-reference
    field: HF4
    title: 'Ausbildungszeugnis'
    competence: '§ 3 Abs. 4 Nr. 3 AEVO'
    questionCount: 18
  - id: further-training
    field: HF4
    title: 'Weiterbildung'
    competence: '§ 3 Abs. 4 Nr. 4 AEVO'
    questionCount: 18
  - id: cross-field-cases
    field: CROSS
    title: 'Übergreifende Fälle'
    questionCount: 50
