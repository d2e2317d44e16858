chapter: works-council
lessons:
  - id: works-council-role-and-rights
    title: 'Der Betriebsrat und seine Rechte'
    pages:
      - title: 'Die Stimme der Belegschaft'
        legalRefs:
          ['§ 5 Abs. 1 BetrVG', '§ 80 Abs. 1 BetrVG', '§ 96 Abs. 1 BetrVG', '§ 77 Abs. 1 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Die Vorsitzende des Betriebsrats fragt dich nach den Arbeitszeiten deiner Auszubildenden. Geht sie das etwas an? Ja. Der **Betriebsrat** vertritt die Arbeitnehmer, und dazu zählen Auszubildende. Seine Rechte stehen im **Betriebsverfassungsgesetz** (BetrVG).'
          - kind: list
            items:
              - 'Er überwacht, ob Schutzgesetze wie das JArbSchG und Tarifverträge eingehalten werden.'
              - 'Er trägt Anregungen der Beschäftigten zum Arbeitgeber.'
              - 'Er fördert die Berufsbildung und macht dazu Vorschläge.'
          - kind: paragraph
            text: 'Weisungen darf er dir nicht geben. Tarifverträge handelt die Gewerkschaft aus, und die Eignung des Betriebs prüft die Kammer.'
      - title: 'Wer wählt ihn?'
        legalRefs: ['§ 1 Abs. 1 BetrVG', '§ 7 BetrVG', '§ 8 Abs. 1 BetrVG', '§ 13 Abs. 1 BetrVG']
        blocks:
          - kind: table
            columns: ['Frage', 'Regel']
            rows:
              - [
                  'Ab welcher Größe?',
                  'In der Regel mindestens **5** ständige wahlberechtigte Arbeitnehmer, davon 3 wählbar',
                ]
              - ['Wie oft?', 'Alle **4 Jahre**, von März bis Mai']
              - ['Wer wählt?', 'Arbeitnehmer ab **16**, ohne Wartezeit']
              - ['Wer kandidiert?', 'Wahlberechtigte ab **18** nach **6 Monaten** im Betrieb']
          - kind: callout
            tone: example
            text: 'Deine 17-jährige Auszubildende darf mitwählen. Kandidieren kann sie noch nicht, auch wenn sie schon ein Jahr dabei ist.'
      - title: 'Vier Stufen der Beteiligung'
        legalRefs:
          ['§ 80 Abs. 2 BetrVG', '§ 102 Abs. 1 BetrVG', '§ 97 Abs. 1 BetrVG', '§ 98 Abs. 1 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Der Betriebsrat redet nicht überall gleich stark mit. Sein Einfluss wächst von Stufe zu Stufe:'
          - kind: steps
            items:
              - label: 'Information'
                text: 'Der Arbeitgeber unterrichtet ihn rechtzeitig und umfassend.'
              - label: 'Anhörung'
                text: 'Der Betriebsrat darf vor der Entscheidung Stellung nehmen.'
              - label: 'Beratung'
                text: 'Beide Seiten erörtern den Plan gemeinsam.'
              - label: 'Mitbestimmung'
                text: 'Der Arbeitgeber kann nicht allein entscheiden. Er braucht eine Einigung.'
          - kind: paragraph
            text: 'Die ersten drei Stufen heißen auch **Mitwirkung**. Dort behält der Arbeitgeber das letzte Wort.'
      - title: 'Einigung und Streit'
        legalRefs:
          ['§ 77 Abs. 2 BetrVG', '§ 77 Abs. 4 BetrVG', '§ 76 Abs. 2 BetrVG', '§ 98 Abs. 4 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Was Arbeitgeber und Betriebsrat aushandeln, halten sie in einer **Betriebsvereinbarung** fest. Sie gilt unmittelbar und zwingend. Kein Vertrag muss dafür geändert werden, und die Kammer muss nichts genehmigen.'
          - kind: paragraph
            text: 'Einigen sie sich etwa über die Durchführung der Ausbildung nicht, entscheidet die **Einigungsstelle**. Sie hat gleich viele Beisitzer beider Seiten und einen unparteiischen Vorsitz. Verwechsle sie nicht mit dem Schlichtungsausschuss der Kammer: Der behandelt Streit zwischen Betrieb und Auszubildenden.'
          - kind: callout
            tone: remember
            text: '**Information, Anhörung, Beratung, Mitbestimmung:** Erst auf der letzten Stufe braucht der Arbeitgeber das Ja des Betriebsrats.'

  - id: works-council-training-decisions
    title: 'Mitbestimmung in der Ausbildung'
    pages:
      - title: 'Das Ob und das Wie'
        legalRefs:
          [
            '§ 92 Abs. 1 BetrVG',
            '§ 97 Abs. 1 BetrVG',
            '§ 98 Abs. 1 BetrVG',
            '§ 87 Abs. 1 Nr. 2 BetrVG',
          ]
        blocks:
          - kind: paragraph
            text: 'Dein Chef will ein Lehrlabor bauen und den Ablauf der Ausbildung umstellen. „Muss der Betriebsrat da zustimmen?“, fragt er. Das hängt davon ab, ob es um das **Ob** oder das **Wie** geht.'
          - kind: table
            columns: ['Ob: nur Beratung', 'Wie: Mitbestimmung']
            rows:
              - ['Zahl der Ausbildungsplätze', 'Durchführung der Ausbildung']
              - [
                  'Wahl der Ausbildungsberufe',
                  'Allgemeine Regeln zum Durchlauf durch die Abteilungen',
                ]
              - [
                  'Lehrwerkstatt oder Ähnliches errichten und ausstatten',
                  'Täglicher Beginn, Ende, Pausen und Verteilung auf die Wochentage',
                ]
          - kind: paragraph
            text: 'Über das Labor entscheidet dein Chef also nach der Beratung allein. Für den neuen Ablauf braucht er eine Einigung.'
      - title: 'Wer darf ausbilden?'
        legalRefs: ['§ 98 Abs. 2 BetrVG', '§ 98 Abs. 5 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Der Betriebsrat kann der Bestellung eines Ausbilders **widersprechen** oder seine **Abberufung** verlangen, also den Entzug der Aufgabe. Dafür gibt es nur zwei Gründe:'
          - kind: list
            items:
              - 'Die persönliche oder fachliche Eignung fehlt. Dazu zählt auch die pädagogische.'
              - 'Der Ausbilder vernachlässigt seine Aufgaben.'
          - kind: paragraph
            text: 'Bei Streit darüber entscheidet das Arbeitsgericht. Wer stattdessen ausbildet und wie die Arbeit verteilt wird, bestimmt der Arbeitgeber.'
      - title: 'Auszubildende einstellen'
        legalRefs:
          ['§ 99 Abs. 1 BetrVG', '§ 99 Abs. 2 BetrVG', '§ 99 Abs. 3 BetrVG', '§ 99 Abs. 4 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Hat das Unternehmen in der Regel **mehr als 20** wahlberechtigte Arbeitnehmer, braucht jede Einstellung die Zustimmung des Betriebsrats.'
          - kind: steps
            items:
              - label: 'Auswählen'
                text: 'Das tut der Arbeitgeber. Der Betriebsrat kann weder einen Platz im Vorstellungsgespräch noch eine Übernahmezusage verlangen.'
              - label: 'Unterrichten'
                text: 'Der Arbeitgeber legt die Bewerbungsunterlagen vor und bittet um Zustimmung.'
              - label: 'Antwort abwarten'
                text: 'Ablehnen kann der Betriebsrat binnen **einer Woche**, schriftlich und mit gesetzlichem Grund. Schweigen gilt als Zustimmung.'
              - label: 'Bei einem Nein zum Gericht'
                text: 'Das Arbeitsgericht kann die Zustimmung auf Antrag ersetzen.'
              - label: 'Einstellen'
                text: 'Mit erteilter oder ersetzter Zustimmung ist der Weg frei.'
      - title: 'Vor jeder Kündigung'
        legalRefs: ['§ 102 Abs. 1 BetrVG']
        blocks:
          - kind: paragraph
            text: 'Vor jeder Kündigung muss der Arbeitgeber den Betriebsrat **anhören** und ihm die Gründe nennen, auch in der Probezeit. Sonst ist sie unwirksam. Danach entscheidet und unterschreibt der Arbeitgeber allein, auch wenn der Betriebsrat Bedenken hat. Mehr Schutz haben etwa gewählte Vertreter der Belegschaft.'
          - kind: callout
            tone: remember
            text: 'Das **Ob** wird beraten, das **Wie** mitbestimmt. Zur Einstellung gehört die **Zustimmung**, zur Kündigung die **Anhörung**.'
    advanced:
      legalRefs:
        [
          '§ 94 Abs. 1 BetrVG',
          '§ 94 Abs. 2 BetrVG',
          '§ 87 Abs. 1 BetrVG',
          '§ 87 Abs. 2 BetrVG',
          '§ 99 Abs. 2 BetrVG',
          '§ 32 Abs. 1 JArbSchG',
        ]
      blocks:
        - kind: paragraph
          text: '**Formulare:** Personalfragebogen brauchen die Zustimmung, auch als Onlineformular für Bewerber. Dasselbe gilt für allgemeine Beurteilungsgrundsätze, also einheitliche Merkmale und Stufen. Zustimmungsfrei sind die einzelne Beurteilung, Abmahnungen (förmliche Warnungen), Anzeigen und Absagen.'
        - kind: paragraph
          text: '**Zeiten:** Mitbestimmt wird ihre Lage, selbst wenn alle Betroffenen die Änderung wünschen. Nicht erfasst sind die vertragliche Zahl der Wochenstunden und Urlaubstage. Auch was Gesetz oder Tarifvertrag schon regeln, ist ausgenommen, etwa der freie Tag vor der schriftlichen Abschlussprüfung.'
        - kind: paragraph
          text: '**Technik:** Erfasst eine Software Leistung oder Verhalten Einzelner, bestimmt der Betriebsrat mit. Sein Ja kann nur die Einigungsstelle ersetzen, keine Einwilligung und keine Behörde.'
        - kind: paragraph
          text: '**Gründe gegen eine Einstellung** sind allein:'
        - kind: list
          items:
            - 'Verstoß gegen Vorschriften, etwa Beschäftigung Jugendlicher ohne Erstuntersuchung'
            - 'Verstoß gegen eine Auswahlrichtlinie, also gemeinsam vereinbarte Regeln für die Auswahl'
            - 'Ungerechtfertigte Nachteile für Beschäftigte oder die Person selbst; eine fehlende Übernahme zählt nicht dazu'
            - 'Eine verlangte interne Ausschreibung fehlt'
            - 'Begründete Sorge um den Betriebsfrieden, etwa wegen rassistischen Verhaltens'
glossary:
  - id: betriebsrat
    term: 'Betriebsrat'
    definition: 'Gewählte Vertretung der Arbeitnehmer eines privaten Betriebs, auch der Auszubildenden. Sie überwacht Schutzvorschriften und bestimmt bei der Durchführung der Ausbildung mit.'
    lesson: works-council-role-and-rights
    linked: false
  - id: betriebsverfassungsgesetz
    term: 'Betriebsverfassungsgesetz'
    aliases: ['BetrVG']
    definition: 'Regelt Wahl, Aufgaben und Rechte des Betriebsrats und der Jugend- und Auszubildendenvertretung in privaten Betrieben.'
    lesson: works-council-role-and-rights
  - id: mitbestimmung
    term: 'Mitbestimmung'
    aliases: ['Mitbestimmungsrecht']
    definition: 'Stärkstes Recht des Betriebsrats: Der Arbeitgeber kann nicht allein entscheiden, etwa bei der Durchführung der Ausbildung.'
    lesson: works-council-role-and-rights
  - id: mitwirkungsrechte
    term: 'Mitwirkungsrechte'
    aliases: ['Anhörungsrecht', 'Beratungsrecht', 'Informationsrecht']
    definition: 'Schwächere Formen der Beteiligung: Der Betriebsrat wird informiert, angehört oder berät mit. Das letzte Wort behält der Arbeitgeber.'
    lesson: works-council-role-and-rights
  - id: einigungsstelle
    term: 'Einigungsstelle'
    definition: 'Gremium aus gleich vielen Beisitzern von Arbeitgeber und Betriebsrat mit unparteiischem Vorsitz. Es entscheidet etwa bei Streit über die Durchführung der Ausbildung.'
    lesson: works-council-role-and-rights
  - id: abberufung
    term: 'Abberufung'
    definition: 'Entzug der Aufgabe als Ausbilder. Der Betriebsrat kann ihn verlangen, wenn die Eignung fehlt oder die Aufgaben vernachlässigt werden.'
    lesson: works-council-training-decisions
keyFigures:
  - id: works-council-threshold
    group: co-determination
    label: 'Mindestgröße für einen Betriebsrat'
    question: 'Wie viele Arbeitnehmer braucht ein Betrieb mindestens, damit ein Betriebsrat gewählt werden kann?'
    answer: '5 ständige Wahlberechtigte'
    note: 'Drei von ihnen müssen wählbar sein.'
    legalRef: '§ 1 Abs. 1 BetrVG'
    lesson: works-council-role-and-rights
  - id: works-council-election-interval
    group: co-determination
    label: 'Regelmäßige Betriebsratswahl'
    question: 'Wie oft wird der Betriebsrat regelmäßig gewählt?'
    answer: 'Alle 4 Jahre'
    note: 'Gewählt wird vom 1. März bis 31. Mai.'
    legalRef: '§ 13 Abs. 1 BetrVG'
    lesson: works-council-role-and-rights
  - id: works-council-voting-age
    group: co-determination
    label: 'Betriebsrat: Wahlalter'
    question: 'Ab welchem Alter dürfen Auszubildende den Betriebsrat wählen?'
    answer: 'Ab 16 Jahren'
    legalRef: '§ 7 BetrVG'
    lesson: works-council-role-and-rights
  - id: works-council-candidacy
    group: co-determination
    label: 'Für den Betriebsrat kandidieren'
    question: 'Ab welchem Alter und welcher Zeit im Betrieb ist man in den Betriebsrat wählbar?'
    answer: 'Ab 18 und 6 Monaten im Betrieb'
    legalRef: '§ 8 Abs. 1 BetrVG'
    lesson: works-council-role-and-rights
  - id: works-council-hiring-threshold
    group: co-determination
    label: 'Zustimmung des Betriebsrats zu Einstellungen'
    question: 'Ab welcher Unternehmensgröße brauchen Einstellungen die Zustimmung des Betriebsrats?'
    answer: 'Mehr als 20 Wahlberechtigte'
    legalRef: '§ 99 Abs. 1 BetrVG'
    lesson: works-council-training-decisions
  - id: works-council-hiring-deadline
    group: co-determination
    label: 'Frist des Betriebsrats bei Einstellungen'
    question: 'Wie lange kann der Betriebsrat die Zustimmung zu einer Einstellung verweigern?'
    answer: '1 Woche'
    note: 'Schweigen gilt als Zustimmung.'
    legalRef: '§ 99 Abs. 3 BetrVG'
    lesson: works-council-training-decisions
