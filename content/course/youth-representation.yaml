chapter: youth-representation
lessons:
  - id: youth-representation-election-and-tasks
    title: 'Die JAV: Wahl und Aufgaben'
    pages:
      - title: 'Eine eigene Vertretung'
        legalRefs: ['§ 60 Abs. 1 BetrVG', '§ 60 Abs. 2 BetrVG', '§ 63 Abs. 2 BetrVG']
        blocks:
          - kind: paragraph
            text: '„Im Betriebsrat sind alle über 40. Wer spricht eigentlich für uns?“, fragt dich eine Auszubildende. Dafür gibt es die **Jugend- und Auszubildendenvertretung**, kurz JAV. Sie vertritt im Betrieb alle Arbeitnehmer unter 18 und alle Auszubildenden.'
          - kind: paragraph
            text: 'Für die Wahl braucht es nur zwei Dinge:'
          - kind: list
            items:
              - 'Im Betrieb besteht ein **Betriebsrat**.'
              - 'Dort arbeiten in der Regel mindestens **fünf** Jugendliche oder Auszubildende. Du zählst beide Gruppen zusammen, jede Person einmal.'
          - kind: callout
            tone: example
            text: 'Vier erwachsene Auszubildende und eine 16-jährige Helferin ergeben fünf. Ein 20-jähriger Geselle zählt nicht mit.'
      - title: 'Wählen und kandidieren'
        legalRefs: ['§ 61 Abs. 1 BetrVG', '§ 61 Abs. 2 BetrVG']
        blocks:
          - kind: table
            columns: ['Wer?', 'Wählt', 'Kandidiert']
            rows:
              - ['Auszubildende jeden Alters', 'Ja', 'Ja']
              - ['Andere Arbeitnehmer unter 18', 'Ja', 'Ja']
              - ['Andere Arbeitnehmer von 18 bis 24', 'Nein', 'Ja']
              - ['Andere Arbeitnehmer ab 25', 'Nein', 'Nein']
          - kind: paragraph
            text: 'Wählen dürfen heißt **aktives Wahlrecht**, kandidieren dürfen **passives Wahlrecht**. Wer im Betriebsrat sitzt, kann nicht in die JAV gewählt werden. Als Auszubildender darf er aber mitwählen. Minderjährige stimmen selbst ab, nicht ihre Eltern.'
          - kind: callout
            tone: trap
            text: 'Ältere Bücher nennen für Auszubildende eine Grenze von 25 Jahren. Sie gilt nicht mehr.'
      - title: 'Zwei Jahre im Amt'
        legalRefs:
          ['§ 64 Abs. 1 BetrVG', '§ 64 Abs. 2 BetrVG', '§ 64 Abs. 3 BetrVG', '§ 63 Abs. 2 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Gewählt wird **alle zwei Jahre** vom **1. Oktober bis 30. November**. Der Betriebsrat bestellt dafür den Wahlvorstand, der die Wahl durchführt.'
          - kind: paragraph
            text: 'Wer während der zwei Jahre 25 wird, bleibt bis zum Ende der Amtszeit Mitglied. Das gilt auch, wenn jemand auslernt und im Betrieb bleibt.'
      - title: 'Der Weg führt über den Betriebsrat'
        legalRefs: ['§ 70 Abs. 1 BetrVG', '§ 70 Abs. 2 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Die JAV wacht über Gesetze und Tarifverträge, die ihre Gruppe schützen. Sie setzt sich für Ausbildung, Übernahme, Gleichstellung und die Integration junger ausländischer Beschäftigter ein. Für die Berufsschule ist sie nicht zuständig.'
          - kind: steps
            items:
              - label: 'Auszubildende melden sich'
                text: 'Die JAV nimmt Anregungen entgegen.'
              - label: 'Die JAV beantragt'
                text: 'Maßnahmen beantragt sie beim Betriebsrat. Von ihm kann sie auch die nötigen Unterlagen verlangen.'
              - label: 'Der Betriebsrat verhandelt'
                text: 'Nur er fordert Unterlagen beim Arbeitgeber an und schließt mit ihm Betriebsvereinbarungen.'
          - kind: callout
            tone: remember
            text: '**Fünf** Jugendliche oder Auszubildende, **zwei** Jahre Amtszeit: Die JAV handelt über den **Betriebsrat**.'

  - id: youth-representation-rights-and-protection
    title: 'Rechte und Schutz der JAV'
    pages:
      - title: 'Zeit für das Amt'
        legalRefs: ['§ 65 BetrVG', '§ 37 BetrVG', '§ 40 Abs. 1 BetrVG', '§ 71 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Dein Auszubildender meldet sich für Dienstag ab: JAV-Sitzung. Eigentlich wolltest du ihm da die neue Maschine zeigen. Die Unterweisung musst du verschieben.'
          - kind: paragraph
            text: 'Für erforderliche JAV-Arbeit und Schulungen wird er **bezahlt freigestellt**, ohne Urlaub zu nehmen. Die Kosten trägt der Arbeitgeber. Eine Zulage gibt es nicht, denn es ist ein Ehrenamt.'
          - kind: paragraph
            text: 'Die JAV darf eigene Sitzungen abhalten, nachdem sie den Betriebsrat verständigt hat. Im Einvernehmen mit ihm beruft sie die **Jugend- und Auszubildendenversammlung** ein. Ein Weisungsrecht oder ein Veto hat sie nicht.'
      - title: 'In der Sitzung des Betriebsrats'
        legalRefs:
          ['§ 67 Abs. 1 BetrVG', '§ 67 Abs. 2 BetrVG', '§ 66 Abs. 1 BetrVG', '§ 66 Abs. 2 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Je stärker ein Thema Jugendliche und Auszubildende betrifft, desto mehr darf die JAV:'
          - kind: table
            columns: ['Thema', 'Recht der JAV']
            rows:
              - ['Jedes Thema', '**Ein** Mitglied nimmt teil, ohne Stimmrecht.']
              - ['Betrifft sie **besonders**', 'Die **ganze** JAV nimmt teil.']
              - ['Betrifft sie **überwiegend**', 'Jedes JAV-Mitglied hat eine eigene **Stimme**.']
          - kind: paragraph
            text: 'Sieht die Mehrheit der JAV durch einen Beschluss wichtige Interessen ihrer Gruppe erheblich beeinträchtigt, kann sie ihn für **eine Woche aussetzen** lassen. Danach darf der Betriebsrat ihn bestätigen.'
      - title: 'Schutz vor Kündigung'
        legalRefs: ['§ 103 Abs. 1 BetrVG', '§ 103 Abs. 2 BetrVG', '§ 22 Abs. 2 Nr. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Wer für andere spricht, macht sich nicht immer beliebt. Die außerordentliche (fristlose) Kündigung eines JAV-Mitglieds braucht deshalb zweierlei: einen **wichtigen Grund** und die **Zustimmung des Betriebsrats**. Eine bloße Anhörung reicht nicht. Ersetzen kann die Zustimmung nur das Arbeitsgericht.'
      - title: 'Übernahme nach der Ausbildung'
        legalRefs: ['§ 78a Abs. 1 BetrVG', '§ 78a Abs. 2 BetrVG', '§ 78a Abs. 4 BetrVG']
        blocks:
          - kind: timeline
            items:
              - label: '3 Monate vor dem Ende'
                text: 'Will der Betrieb das Mitglied nicht unbefristet übernehmen, teilt er ihm das schriftlich mit.'
              - label: 'In den letzten 3 Monaten'
                text: 'Das Mitglied kann trotzdem schriftlich die Weiterbeschäftigung verlangen.'
              - label: 'Ende der Ausbildung'
                text: 'Durch das Verlangen entsteht ein unbefristetes Arbeitsverhältnis.'
              - label: 'Bis 2 Wochen danach'
                text: 'Der Betrieb kann das Arbeitsgericht anrufen, wenn ihm die Beschäftigung nicht zuzumuten ist.'
          - kind: callout
            tone: remember
            text: 'Die Übernahme kommt nicht von selbst. Das JAV-Mitglied muss sie in den **letzten drei Monaten schriftlich** verlangen.'
    advanced:
      legalRefs: ['§ 78a Abs. 3 BetrVG', '§ 68 BetrVG', '§ 69 BetrVG']
      blocks:
        - kind: paragraph
          text: 'Das Recht auf Übernahme gilt auch, wenn die Ausbildung innerhalb eines Jahres nach der Amtszeit endet.'
        - kind: paragraph
          text: 'Bespricht der Betriebsrat mit dem Arbeitgeber Themen, die besonders Jugendliche und Auszubildende betreffen, muss er die JAV hinzuziehen. Eigene Sprechstunden kann sie bei in der Regel mehr als 50 Vertretenen einrichten.'
glossary:
  - id: jugend-und-auszubildendenvertretung
    term: 'Jugend- und Auszubildendenvertretung'
    aliases: ['JAV', 'Jugendvertretung', 'Azubivertretung']
    definition: 'Gewähltes Gremium für Arbeitnehmer unter 18 und alle Auszubildenden eines Betriebs. Es bringt deren Anliegen über den Betriebsrat ein.'
    lesson: youth-representation-election-and-tasks
  - id: aktives-wahlrecht
    term: 'Aktives Wahlrecht'
    aliases: ['Wahlberechtigung']
    definition: 'Das Recht, die Stimme abzugeben. Bei der JAV haben es Jugendliche und alle Auszubildenden, beim Betriebsrat Arbeitnehmer ab 16.'
    lesson: youth-representation-election-and-tasks
  - id: passives-wahlrecht
    term: 'Passives Wahlrecht'
    aliases: ['Wählbarkeit']
    definition: 'Das Recht zu kandidieren. Bei der JAV haben es Arbeitnehmer unter 25 und alle Auszubildenden, sofern sie nicht im Betriebsrat sitzen. Beim Betriebsrat gilt es ab 18 Jahren und sechs Monaten im Betrieb.'
    lesson: youth-representation-election-and-tasks
  - id: jugend-und-auszubildendenversammlung
    term: 'Jugend- und Auszubildendenversammlung'
    definition: 'Treffen aller Jugendlichen und Auszubildenden eines Betriebs. Die JAV beruft es im Einvernehmen mit dem Betriebsrat ein, meist vor oder nach einer Betriebsversammlung.'
    lesson: youth-representation-rights-and-protection
  - id: weiterbeschaeftigungsverlangen
    term: 'Weiterbeschäftigungsverlangen'
    aliases: ['Übernahmeanspruch']
    definition: 'Schriftliche Erklärung eines JAV- oder Betriebsratsmitglieds in den letzten drei Monaten seiner Ausbildung. Durch sie entsteht im Anschluss ein unbefristetes Arbeitsverhältnis.'
    lesson: youth-representation-rights-and-protection
keyFigures:
  - id: youth-representation-threshold
    group: co-determination
    label: 'Mindestzahl für eine JAV'
    question: 'Wie viele Wahlberechtigte braucht ein Betrieb mindestens für eine JAV?'
    answer: '5 Jugendliche oder Auszubildende'
    note: 'Außerdem muss ein Betriebsrat bestehen.'
    legalRef: '§ 60 Abs. 1 BetrVG'
    lesson: youth-representation-election-and-tasks
  - id: youth-representation-term
    group: co-determination
    label: 'Amtszeit der JAV'
    question: 'Wie lange dauert die regelmäßige Amtszeit der JAV?'
    answer: '2 Jahre'
    note: 'Gewählt wird vom 1. Oktober bis 30. November.'
    legalRef: '§ 64 Abs. 2 BetrVG'
    lesson: youth-representation-election-and-tasks
  - id: youth-representation-voting-age
    group: co-determination
    label: 'Wahlberechtigt für die JAV'
    question: 'Wer darf die JAV wählen?'
    answer: 'Unter 18 oder in Ausbildung'
    legalRef: '§ 61 Abs. 1 BetrVG'
    lesson: youth-representation-election-and-tasks
  - id: youth-representation-candidacy
    group: co-determination
    label: 'Für die JAV kandidieren'
    question: 'Wer darf für die JAV kandidieren?'
    answer: 'Unter 25 oder in Ausbildung'
    note: 'Mitglieder des Betriebsrats sind nicht wählbar.'
    legalRef: '§ 61 Abs. 2 BetrVG'
    lesson: youth-representation-election-and-tasks
  - id: youth-representation-suspension
    group: co-determination
    label: 'JAV lässt Betriebsratsbeschluss aussetzen'
    question: 'Für wie lange kann die JAV einen Beschluss des Betriebsrats aussetzen lassen?'
    answer: '1 Woche'
    legalRef: '§ 66 Abs. 1 BetrVG'
    lesson: youth-representation-rights-and-protection
  - id: youth-representation-notice
    group: co-determination
    label: 'Nichtübernahme eines JAV-Mitglieds mitteilen'
    question: 'Wann muss der Betrieb einem JAV-Mitglied schriftlich mitteilen, dass er es nicht übernimmt?'
    answer: '3 Monate vor Ausbildungsende'
    legalRef: '§ 78a Abs. 1 BetrVG'
    lesson: youth-representation-rights-and-protection
  - id: youth-representation-request
    group: co-determination
    label: 'Übernahme als JAV-Mitglied verlangen'
    question: 'Wann in der Ausbildung kann ein JAV-Mitglied schriftlich die Weiterbeschäftigung verlangen?'
    answer: 'In den letzten 3 Monaten'
    legalRef: '§ 78a Abs. 2 BetrVG'
    lesson: youth-representation-rights-and-protection
  - id: youth-representation-court-deadline
    group: co-determination
    label: 'Antrag gegen die Übernahme eines JAV-Mitglieds'
    question: 'Bis wann kann der Betrieb gegen die Übernahme eines JAV-Mitglieds das Arbeitsgericht anrufen?'
    answer: '2 Wochen nach Ausbildungsende'
    legalRef: '§ 78a Abs. 4 BetrVG'
    lesson: youth-representation-rights-and-protection
