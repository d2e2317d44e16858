chapter: further-training
lessons:
  - id: further-training-advice-and-funding
    title: 'Weiterbildung und Förderung'
    pages:
      - title: 'Ausgelernt, und dann?'
        legalRefs: ['§ 1 Abs. 4 BBiG', '§ 1 Abs. 5 BBiG', '§ 3 Abs. 4 Nr. 4 AEVO']
        blocks:
          - kind: paragraph
            text: '„Nach der Prüfung lerne ich nie wieder“, lacht Tarek. Eine Woche später fragt er dich doch, wie man Meister wird. Über solche Wege zu informieren, gehört zu deinen Aufgaben.'
          - kind: table
            columns: ['Weg', 'Ziel und Beispiel']
            rows:
              - [
                  'Anpassung',
                  'Können **erhalten**, auffrischen und aktualisieren: Kurs zu neuer Technik oder neuem Recht',
                ]
              - [
                  'Aufstieg',
                  'Können **erweitern**, höherer Abschluss: Meister, Fachwirt, Techniker',
                ]
              - ['Umschulung', 'Einen **anderen Beruf** lernen: vom Bäcker zum Kaufmann']
          - kind: paragraph
            text: 'Die ersten beiden heißen **Anpassungsfortbildung** und **Aufstiegsfortbildung**. Beide bauen auf dem erlernten Beruf auf und gehören nicht zur Ausbildung. Kurze Kurse, etwa für Erste Hilfe oder Stapler, sind kein Aufstieg.'
      - title: 'So berätst du'
        legalRefs: ['§ 3 Abs. 4 Nr. 4 AEVO']
        blocks:
          - kind: steps
            items:
              - label: 'Ziele und Stärken klären'
                text: 'Was will Tarek erreichen, was liegt ihm?'
              - label: 'Wege zeigen'
                text: 'Welche Lehrgänge passen dazu?'
              - label: 'Umsetzung planen'
                text: 'Erst jetzt geht es um Anbieter, Preise und Förderung.'
          - kind: paragraph
            text: 'Auch dein Betrieb gewinnt. Das Wissen bleibt aktuell, gute Leute sehen eine Zukunft, und Leitungsstellen lassen sich intern besetzen.'
          - kind: paragraph
            text: 'Dafür investiert der Betrieb: Schickt er Tarek zum Kurs, darf er die Tage nicht vom Mindesturlaub abziehen, und die Kammer erstattet keinen Lohn. Auch verpflichtet kein Gesetz Tarek, danach zu bleiben.'
      - title: 'Das Aufstiegs-BAföG'
        legalRefs: ['§ 10 AFBG', '§ 12 Abs. 1 AFBG', '§ 13b Abs. 1 AFBG']
        blocks:
          - kind: paragraph
            text: 'Der Staat fördert Lehrgangs- und Prüfungsgebühren bis **15.000 €**, in Vollzeit wie in Teilzeit. Die **Hälfte ist ein Zuschuss**, für den Rest gibt es ein **Darlehen**. Einkommen und Noten zählen dafür nicht. Der Arbeitgeber muss nichts beisteuern.'
          - kind: callout
            tone: example
            text: 'Tareks Meisterkurs kostet 6.000 €. Er erhält 3.000 € Zuschuss und 3.000 € Darlehen. Besteht er, wird ihm das halbe Darlehen erlassen.'
      - title: 'Stipendium und Bildungsurlaub'
        blocks:
          - kind: paragraph
            text: 'Mit einem besonders guten Abschluss kann sich Tarek um das **Weiterbildungsstipendium** bewerben. Dafür muss er grundsätzlich jünger als 25 sein.'
          - kind: paragraph
            text: '**Bildungsurlaub** ist bezahlte Freistellung für anerkannte Kurse. Ob es ihn gibt, regelt kein Bundesgesetz, sondern das Bundesland, in dem Tarek **arbeitet**.'
          - kind: callout
            tone: trap
            text: 'Einstiegsqualifizierung, Assistierte Ausbildung und Berufsausbildungsbeihilfe helfen vor oder in der Ausbildung. Eine Fortbildung fördern sie nicht.'
          - kind: callout
            tone: remember
            text: 'Anpassung hält aktuell, Aufstieg führt höher, Umschulung führt in einen anderen Beruf. Kläre erst das Ziel, dann das Geld.'
    advanced:
      legalRefs: ['§ 2 Abs. 1 AFBG', '§ 2 Abs. 3 AFBG', '§ 10 Abs. 2 AFBG', '§ 12 Abs. 2 AFBG']
      blocks:
        - kind: paragraph
          text: 'Aufstiegs-BAföG verlangt einen öffentlich-rechtlich geregelten Fortbildungsabschluss als Ziel, etwa Fachwirt oder Techniker. Grundsätzlich sind **400 Unterrichtsstunden** nötig. Der Träger darf privat sein. Studium, Umschulung und bloße Zertifikate eines Anbieters werden nicht gefördert.'
        - kind: paragraph
          text: 'Zum **Lebensunterhalt** trägt es nur in Vollzeit bei, während des Lehrgangs vollständig als Zuschuss. Eigenes Einkommen und Vermögen werden angerechnet.'
        - kind: paragraph
          text: 'Die Personalentwicklung unterscheidet, wo gelernt wird:'
        - kind: list
          items:
            - '**Into the job:** Hinführung, etwa Einarbeitung'
            - '**On the job:** bei der Arbeit, etwa reihum in mehreren Abteilungen'
            - '**Near the job:** arbeitsnah, etwa im Qualitätszirkel, einer Gruppe zur Lösung betrieblicher Probleme'
            - '**Off the job:** außerhalb, etwa im Seminar oder Fernlehrgang'
            - '**Out of the job:** Vorbereitung auf das Ausscheiden'

  - id: further-training-levels
    title: 'Die Stufen des Aufstiegs'
    pages:
      - title: 'Karriere ohne Studium'
        legalRefs: ['§ 1 Abs. 4 BBiG', '§ 53a Abs. 1 BBiG']
        blocks:
          - kind: paragraph
            text: 'Hannas Freundin studiert. „Mit meiner Ausbildung komme ich da nie hin“, meint Hanna beim Mittagessen. Du nimmst einen Zettel und zeichnest ihr eine Treppe.'
          - kind: paragraph
            text: 'Das BBiG nennt die Aufstiegsfortbildung **höherqualifizierende Berufsbildung**. Sie hat drei **Fortbildungsstufen**: Geprüfter Berufsspezialist, Bachelor Professional und Master Professional. Jede endet mit einer Prüfung. Ein Abitur braucht Hanna für keine davon.'
      - title: 'Die Treppe nach oben'
        legalRefs: ['§ 53b BBiG', '§ 53c BBiG', '§ 53d BBiG']
        blocks:
          - kind: paragraph
            text: 'Der Deutsche Qualifikationsrahmen (DQR) zeigt, wie anspruchsvoll ein Abschluss ist.'
          - kind: pyramid
            items:
              - label: 'Master Professional'
                text: 'DQR 7: Unternehmen führen, etwa als Geprüfter Betriebswirt nach dem BBiG'
              - label: 'Bachelor Professional'
                text: 'DQR 6: Mitarbeiter führen, etwa als Meister oder Fachwirt'
              - label: 'Geprüfter Berufsspezialist'
                text: 'DQR 5: das eigene Fach vertiefen'
              - label: 'Ausbildung ab 3 Jahren'
                text: 'DQR 4'
              - label: 'Ausbildung von 2 Jahren'
                text: 'DQR 3'
          - kind: paragraph
            text: 'Für die ersten beiden Fortbildungsstufen ist der Ausbildungsabschluss der normale Zugang, der **Regelzugang**. Die erste Stufe darf Hanna also überspringen. Der Master Professional setzt im Regelfall einen Abschluss der **zweiten Stufe** voraus. Berufsjahre oder der Ausbilderschein sind kein solcher Abschluss.'
      - title: 'Was der Meister bringt'
        legalRefs: ['§ 45 Abs. 2 HwO', '§ 7 Abs. 1a HwO', '§ 22b Abs. 2 HwO']
        blocks:
          - kind: paragraph
            text: 'Als Handwerksmeisterin darf Hanna einen **eigenen Betrieb** in ihrem Handwerk führen. Sie ist **fachlich zum Ausbilden geeignet** und hat zugleich den Bachelor Professional. Einen Anspruch auf eine Leitungsstelle gibt ihr der Titel nicht.'
          - kind: paragraph
            text: 'Die Länder geben Meistern und vergleichbar Fortgebildeten außerdem den **allgemeinen Hochschulzugang**. Das heißt: freie Fächerwahl an Fachhochschulen und Universitäten.'
          - kind: callout
            tone: example
            text: 'Hanna lernt Tischlerin und macht danach direkt den Meister. Nun kann sie eine Werkstatt eröffnen oder sich für Psychologie bewerben.'
      - title: 'Gleichwertig, nicht gleichartig'
        blocks:
          - kind: paragraph
            text: 'Bachelor Professional und Hochschulbachelor stehen beide auf **Niveau 6**. Einen akademischen Grad wie den Bachelor of Engineering verleiht aber nur eine Hochschule.'
          - kind: callout
            tone: trap
            text: 'Der DQR vergleicht nur. Er gibt kein Recht auf ein Masterstudium und keines auf die Anrechnung von Semestern.'
          - kind: callout
            tone: remember
            text: 'Drei Stufen führen nach oben: **Berufsspezialist** (DQR 5), **Bachelor Professional** (DQR 6) und **Master Professional** (DQR 7). Meister und Fachwirt stehen auf der mittleren.'
    advanced:
      legalRefs: ['§ 53b Abs. 2 BBiG', '§ 53c Abs. 2 BBiG', '§ 53d Abs. 2 BBiG', '§ 53 Abs. 2 BBiG']
      blocks:
        - kind: paragraph
          text: 'Der Lernumfang soll auf den drei Stufen mindestens **400, 1.200 und 1.600 Stunden** betragen. Die Fortbildungsordnung des jeweiligen Abschlusses regelt die Zulassung genauer und kann zusätzlich Berufspraxis verlangen.'
        - kind: paragraph
          text: 'Auch der Staatlich geprüfte Techniker steht auf DQR-Niveau 6. Diesen Abschluss erwirbt man nach Landesrecht an einer Fachschule. Der Staatlich geprüfte Assistent ist dagegen eine schulische Ausbildung.'
glossary:
  - id: anpassungsfortbildung
    term: 'Anpassungsfortbildung'
    aliases: ['Anpassungsweiterbildung', 'Erhaltungsfortbildung']
    definition: 'Sie erhält die berufliche Handlungsfähigkeit und bringt sie auf den neuesten Stand, etwa bei neuer Technik oder neuem Recht.'
    lesson: further-training-advice-and-funding
  - id: aufstiegsfortbildung
    term: 'Aufstiegsfortbildung'
    aliases: ['Höherqualifizierende Berufsbildung', 'Aufstiegsweiterbildung']
    definition: 'Sie erweitert die berufliche Handlungsfähigkeit und führt zu einem höheren Abschluss wie Meister oder Fachwirt.'
    lesson: further-training-advice-and-funding
  - id: aufstiegs-bafoeg
    term: 'Aufstiegs-BAföG'
    aliases: ['Meister-BAföG', 'AFBG']
    definition: 'Staatliche Förderung für Abschlüsse wie Meister, Fachwirt oder Techniker. Die Gebühren werden zur Hälfte bezuschusst, für den Rest gibt es ein Darlehen.'
    lesson: further-training-advice-and-funding
  - id: weiterbildungsstipendium
    term: 'Weiterbildungsstipendium'
    aliases: ['Begabtenförderung']
    definition: 'Förderung des Bundes für Fachkräfte mit besonders gutem Berufsabschluss, die grundsätzlich jünger als 25 sind. Ein Anspruch besteht nicht.'
    lesson: further-training-advice-and-funding
  - id: bildungsurlaub
    term: 'Bildungsurlaub'
    aliases: ['Bildungszeit', 'Bildungsfreistellung']
    definition: 'Bezahlte Freistellung für anerkannte Veranstaltungen nach dem Recht des Bundeslandes, in dem man arbeitet. Verbreitet sind fünf Tage im Jahr.'
    lesson: further-training-advice-and-funding
  - id: gepruefter-berufsspezialist
    term: 'Geprüfter Berufsspezialist'
    aliases: ['Berufsspezialist']
    definition: 'Abschluss der ersten Fortbildungsstufe auf DQR-Niveau 5. Er vertieft und ergänzt das Können aus der Ausbildung.'
    lesson: further-training-levels
  - id: bachelor-professional
    term: 'Bachelor Professional'
    definition: 'Abschluss der zweiten Fortbildungsstufe auf DQR-Niveau 6, der Ebene von Meister und Fachwirt. Er bereitet auf Fach- und Führungsaufgaben vor und ist kein akademischer Grad.'
    lesson: further-training-levels
  - id: master-professional
    term: 'Master Professional'
    definition: 'Abschluss der dritten Fortbildungsstufe auf DQR-Niveau 7. Er setzt im Regelfall die zweite Stufe voraus.'
    lesson: further-training-levels
keyFigures:
  - id: upgrading-grant-share
    group: pay
    label: 'Aufstiegs-BAföG: Zuschuss zu den Gebühren'
    question: 'Welchen Anteil der Lehrgangs- und Prüfungsgebühren zahlt das Aufstiegs-BAföG als Zuschuss?'
    answer: '50 %'
    note: 'Gefördert werden Gebühren bis 15.000 €. Für den Rest gibt es ein Darlehen.'
    legalRef: '§ 12 Abs. 1 AFBG'
    lesson: further-training-advice-and-funding
  - id: further-training-level-count
    group: exam
    label: 'Fortbildungsstufen nach dem BBiG'
    question: 'Wie viele Fortbildungsstufen hat die höherqualifizierende Berufsbildung?'
    answer: '3 Stufen'
    note: 'Geprüfter Berufsspezialist, Bachelor Professional und Master Professional.'
    legalRef: '§ 53a Abs. 1 BBiG'
    lesson: further-training-levels
