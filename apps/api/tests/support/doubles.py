from datetime import UTC, datetime

START_TIME = datetime(2027, 1, 8, 10, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.time = START_TIME

    def get_time(self):
        return self.time


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.error = None

    async def send_message(self, message):
        if self.error is not None:
            raise self.error
        self.messages.append(message)
