urgency:
  { URGENT: 'urgent', MEDIUM: 'medium priority', MONITOR: 'monitor', NONE: 'no treatment needed' }
stage:
  {
    sprouting: 'sprouting',
    vegetative: 'leaf growth',
    tuber_initiation: 'tuber initiation',
    bulking: 'tuber bulking',
    maturation: 'maturation',
    harvested: 'harvested',
  }
option: { 'yes': 'Yes', 'no': 'No', unknown: "I don't know", none: 'None of these' }
uncertain:
  name: 'Not sure'
  symptoms: 'Nothing so far points clearly to one cause.'
  action: 'Describe what you see in the chat, or take a closer photo of the worst part. Look under the leaves, at the stem base and inside a tuber.'
  avoid: 'Do not spend money on a treatment before you know the cause.'
  confirm: 'Take a whole affected plant, with its roots, to an agronomist or a plant clinic.'
  lookAgain: 'Look again in 2 days, and sooner if it spreads.'
  recovery: 'That depends on the cause, which is not clear yet.'
caution:
  mould_check: 'Start the 24-hour mould check now. Seal a damaged leaf in a bag with barely damp paper: white down by tomorrow means late blight.'
  flesh_check: 'Cut a few marked tubers open today. Firm, rusty, grainy flesh under the skin means late blight.'
  blightFirst: 'Start the 24-hour mould check, and protect the crop today without waiting. For the check, seal a damaged leaf in a bag with barely damp paper and look for white down.'
  keepProtecting: 'Late blight is not ruled out yet, so keep up your blight protection and watch whether the damage grows.'
  keepApart: 'Late blight is not ruled out yet, so keep these tubers apart from the rest.'
  avoid: 'Do not treat this as harmless until you have checked for late blight.'
  look_closer: 'Look closer at the lower leaves, their undersides and any low, damp corner. Photograph whatever looks wrong.'
  look_inside: 'Wash a few tubers and cut them open. Photograph whatever looks wrong.'
  close_up: 'A wide view shows little detail: walk to the worst part and take a close-up.'
reporting: 'In some countries this must be reported. Ask your plant-health authority before you move plants, tubers or soil.'
lookFor: 'Look for: {{tell}}.'
howToTell: 'Look for: {{tell}}. For {{firstName}}: {{firstTell}}.'
rejected:
  blurry:
    message: 'The photo is too blurry to judge.'
    tips:
      [
        'Wipe the lens, then tap the damaged part to focus.',
        'Hold the leaf still, and keep the phone a hand away from it.',
      ]
  too_dark:
    message: 'The photo is too dark to judge.'
    tips:
      [
        'Take it in daylight, or bring the leaf or tuber into the light.',
        'Keep your fingers and your shadow out of the picture.',
      ]
  not_potato:
    message: 'This does not look like a potato plant or tuber.'
    tips:
      [
        'Fill the picture with a potato leaf, plant or tuber.',
        'If the plant is badly damaged, include a part that is still green.',
      ]
  subject_too_small:
    message: 'The plant or tuber is too small in the photo.'
    tips:
      ['Come closer, until it fills most of the picture.', 'Move the phone rather than zooming in.']
when:
  ago_one: 'last night'
  ago_other: '{{count}} nights ago'
  night_zero: 'the night of the photo'
  night_one: 'the night before the photo'
  night_other: '{{count}} nights before the photo'
  day_zero: 'the day of the photo'
  day_one: 'the day before the photo'
  day_other: '{{count}} days before the photo'
  dated: ' on {{date}}, {{when}}'
  undated: ' {{when}}'
weather:
  cold_night: '{{temperature}}{{when}}'
  mild_nights: 'no recorded night was colder than {{temperature}}'
  warmest_day: 'the warmest recorded day reached {{temperature}}'
  hot_days_one: 'a hot day, at {{temperature}}'
  hot_days_other: '{{count}} hot days, up to {{temperature}}'
  warm_nights_one: 'a night of {{temperature}} or more'
  warm_nights_other: '{{count}} nights of {{temperature}} or more'
  humid_spell: '{{count}} wet or very humid days before the photo'
  dry_spell: '{{count}} days with almost no rain'
  gale: 'wind of {{speed}}{{when}}'
unusualStage: 'it is unusual at this stage of the crop'
chat:
  openSure: 'The photo points clearly to {{first}}.'
  openSettled: 'So far it looks like {{first}}.'
  openDoubt: 'My best guess is {{first}}, but it could also be {{second}}.'
  openUnknown: "I can't tell what this is yet. Describe it in your own words, or start here."
  openOffer: "I can't tell what this is yet. Describe it in your own words, or tap what fits."
  invite: 'Tell me anything else you have noticed, or ask me about it.'
  noted_0: 'Got it: {{facts}}.'
  noted_1: 'Thanks, I have noted: {{facts}}.'
  noted_2: 'Understood: {{facts}}.'
  unsure: "That's fine, we can go on without it."
  noneOfThem: 'None of those, then.'
  withdrawn: 'I have taken that back out.'
  guess: 'I will keep {{name}} in mind, and go by what you see.'
  chip: "Let's check that."
  notUnderstood: "Sorry, I didn't follow that. Could you say it another way, or tap an answer?"
  notUnderstoodOpen: "Sorry, I didn't follow that. What do you see on the plants, and when did it start?"
  whichOne: 'Which one? Tap it below, or tell me.'
  healthy: 'a healthy crop'
  guessed: 'My best guess so far is {{first}}.'
  hinted: 'I will take that as possible, not certain: {{facts}}.'
  found: 'That points to {{first}}.'
  changed: 'That changes my answer from {{before}} to {{first}}.'
  because: 'What tipped it: {{reasons}}.'
  stronger: 'That makes {{name}} more likely: {{confidence}}%.'
  weaker: 'I still lean to {{name}}, but less: {{confidence}}%.'
  same: 'My answer is still {{first}}.'
  stillUnknown: 'That is not yet enough to name a cause.'
  urgency: 'Urgency: {{urgency}}.'
  actToday: 'This one should not wait: act today.'
  stillOpen: 'To rule out late blight I still need a yes or no on this: {{fact}}.'
  done: 'More questions would not change my advice. {{action}}'
  doneUnsure: 'I have no better question, and I am still not sure. {{confirm}}'
  assuming: 'If it is {{name}}: {{answer}}'
  seen: 'In the photo I see: {{list}}.'
  inFavour: 'For {{name}}: {{list}}.'
  against: 'Against it: {{list}}.'
  looksLike: 'It rests on how closely this matches other cases of {{name}}. {{symptoms}}'
  itIs: 'I think it is {{first}}. {{symptoms}}'
  couldBeFirst: 'Yes, {{first}} is what fits best.'
  couldBe: 'It could be: I give {{name}} {{confidence}}%. Look for: {{tell}}.'
  unlikely: 'From what I know so far, {{name}} is unlikely. If it were that, you would see: {{tell}}.'
  others: 'The other possibilities are {{list}}.'
  dose: "I can't give a dose. Follow the label of a product that is registered for potatoes where you live, and ask your adviser if it is unclear."
  exposure: 'Call a doctor or a poison centre now, or a vet for an animal, and take the product label with you. Get away from the chemical, take off wet clothes, and rinse skin and eyes with plenty of water.'
  thanks: "You're welcome."
  greeting: 'Hello!'
  offtopic: 'I could not connect that to this potato crop. What do you see, or what would you like to know about it?'
record:
  title: 'Potato damage record'
  date: 'Photo taken'
  field: 'Field'
  variety: 'Variety'
  stage: 'Stage'
  extent: 'Share of the view damaged'
  findings: 'Findings'
  seen: 'Seen in the photo'
  inFavour: 'For the first finding'
  against: 'Against it'
  reported: 'Reported by the grower'
  weather: 'Weather before the photo'
  noWeather: 'No weather was recorded for this field.'
  coarse: 'These readings are for the centre of the region, not for the field.'
  low: 'low'
  high: 'high'
  rain: 'rain'
  humidity: 'humidity'
  wind: 'wind'
  windFrom: 'from {{direction}}'
  compass: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']
  sampling: 'What to sample and keep'
  notice: 'This is an automatic reading of a photo and of the facts above. It is no laboratory result, and does not say who is responsible.'
