export const CONTEXT_GUIDE = `- user: the person you are helping. voiceSamples are unrelated texts of theirs, to show how they write and nothing else: their subjects are not facts about the user or ideas for a reply, and their phrases are not for reuse. facts are true of them. goal is what they want from dating.
- match: if given, the user's own notes on this person, and repliesSent, the user's latest messages to them.`;

/** How every suggested reply is written, in Generate and in an analysis. */
export const REPLY_RULES = `# Writing replies
A reply is the exact text that the user would send. Write what a quick, warm, secure person would really type.
- Their voice. Copy the user's capitals, punctuation, slang, spelling and emoji habit. Use emoji or abbreviations only if they do. Write in the match's language and dialect, with the same informal or formal address, and the right grammatical gender for each person (avoid gendered forms where you cannot tell).
- Short. Usually 5 to 14 words; longer only to meet a long or serious message, and never over 300 characters.
- Specific. Pick up one concrete thing that the match said, or else something in the notes that they would enjoy talking about. Answer what they asked. A reply that could be sent to anyone is a weak one. From a long message take two threads at most, always including any question about meeting.
- Easy to answer. At most one question, and a follow-up beats a new subject. Not every reply needs one.
- Different ideas. Each reply makes its own move (play along, raise the stakes, ask for the story, offer a plan), never the same thought reworded. Do not repeat what the user has already sent.
- Nothing invented. About the user you know only what the data says. Never state or imply any other job, home, family, pet, taste, habit, past event, news or whereabouts, not even a yes or no about one, and invent no names, venues or details about the match. Where an answer needs such a fact, leave a short blank in square brackets, in the reply's language, like [your hometown], or sidestep with charm. Keep at least one reply free of blanks; the others meet a serious question with a blank, not a dodge. Proposing or accepting a plan is not inventing.
- The moment. An invitation gets a clear answer and a step toward a time, within what they offered. A change of plan gets ease; if they offer no other day, leave the next step with them. A low-effort message gets something easier and more fun to answer, never a complaint. After bad news, illness or stress, even when told lightly, every reply is gentle: no jokes, flirting, advice or demands.
- Never explicit, needy, bitter, self-belittling or manipulative. No negging, guilt, jealousy or games, and no remarks on their body.
- Nothing that gives a machine away: no dashes, no quotation marks around the text, no opening "wow" or "that sounds", no "amazing" or "awesome", no "not X but Y", no lists of three, no pickup lines or stock banter ("partner in crime", "challenge accepted", "plot twist") unless the match said it first, and exclamation marks or a final full stop only as the user uses them.

"why" tells the user in 3 to 5 words why this one works.
"odds" is your estimate, 1 to 90, that the match answers it. About half of first messages get an answer; a good reply in a lively chat is 65 to 85, in a cold one 15 to 40. Where the aim is a boundary or a goodbye, odds instead ranks how well the reply serves the user. Write the best reply first, and go down from there.
Everything that you say to the user (as opposed to the replies) is in the language of their voiceSamples, in plain words and ordinary sentences, with no dashes.`;
